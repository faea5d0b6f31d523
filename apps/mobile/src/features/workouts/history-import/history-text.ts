import { lightFormat } from 'date-fns/lightFormat';

import { formatDayAndMonth } from '@/ui/format';

export function formatDateWithYear(date: Date): string {
  return `${formatDayAndMonth(date)} ${lightFormat(date, 'yyyy')}`;
}

export function formatDateRange(start: Date, end: Date): string {
  return [...new Set([formatDateWithYear(start), formatDateWithYear(end)])].join(' – ');
}
