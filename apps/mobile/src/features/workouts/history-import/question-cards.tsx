import { type DateOrder, type FileTime, resolveTimeMs } from '@fitness/domain/history-files';
import type { OutdoorSport } from '@fitness/domain/routes';

import { QuestionCard } from '@/features/workouts/files/question-card';
import { formatDateWithYear } from './history-text';

const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
const SPORT_OPTIONS = [
  { value: 'running', label: 'Run' },
  { value: 'cycling', label: 'Ride' },
] as const;

interface DateOrderChoiceProps {
  example: FileTime;
  value: DateOrder | null;
  onChange: (value: DateOrder) => void;
}

export function DateOrderChoice({ example, value, onChange }: DateOrderChoiceProps) {
  return (
    <QuestionCard
      question="Day or month first?"
      detail="The file’s dates can be read both ways. Which is right for this session?"
      label="Order of day and month"
      options={DATE_ORDERS.map((order) => ({
        value: order,
        label: formatDateWithYear(new Date(resolveTimeMs(example, order))),
      }))}
      value={value}
      onChange={onChange}
    />
  );
}

export function SportChoice({
  value,
  onChange,
}: {
  value: OutdoorSport | null;
  onChange: (value: OutdoorSport) => void;
}) {
  return (
    <QuestionCard
      question="Run or ride?"
      detail="This applies where a file does not name its sport. Without a choice, the speed decides."
      label="Sport"
      options={SPORT_OPTIONS}
      value={value}
      onChange={onChange}
    />
  );
}
