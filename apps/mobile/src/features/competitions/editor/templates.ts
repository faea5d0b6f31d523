import type { DistanceUnit } from '@fitness/domain/common';
import type { CompetitionSettings } from '@fitness/domain/competitions';

export interface CompetitionTemplate {
  durationDays: number;
  /** Replaces these fields of a new competition's settings. */
  settings: Pick<CompetitionSettings, 'title'> & Partial<CompetitionSettings>;
}

export function listTemplates(unit: DistanceUnit): CompetitionTemplate[] {
  const run = { sport: 'running', isCameraOnly: false } as const;
  return [
    {
      durationDays: 30,
      settings: { title: 'Push-up month', scoring: 'total', exerciseId: 'push-up' },
    },
    {
      durationDays: 30,
      settings: { title: '1,000 squats', scoring: 'total', exerciseId: 'squat', goalValue: 1000 },
    },
    {
      durationDays: 30,
      settings: {
        ...run,
        title: unit === 'km' ? 'Most kilometres' : 'Most miles',
        metric: 'distance',
        scoring: 'total',
      },
    },
    { durationDays: 7, settings: { title: 'Max push-ups', exerciseId: 'push-up' } },
    {
      durationDays: 14,
      settings: { ...run, title: 'Fastest 5K', metric: 'time', targetDistanceM: 5000 },
    },
    {
      durationDays: 3,
      settings: { title: 'Bubble duel', sport: 'hiit', metric: 'score', isCameraOnly: false },
    },
  ];
}
