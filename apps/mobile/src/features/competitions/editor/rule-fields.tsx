import FileDown from 'lucide-react-native/icons/file-down';

import {
  getApplicableRules,
  type Metric,
  METRICS_BY_SPORT,
  type Visibility,
} from '@fitness/domain/competitions';

import { Card } from '@/ui/card';
import { DateTimeField } from '@/ui/date-time-field';
import { ListGroup, SwitchRow } from '@/ui/list-row';
import { SectionHeader } from '@/ui/section-header';
import { type Option, SegmentedControl } from '@/ui/segmented-control';
import { useNow } from '@/utilities/use-now';
import { IndoorRuleFields } from './indoor-rule-fields';
import { ScoringFields } from './scoring-fields';
import { SportField } from './sport-field';
import { TargetDistanceField } from './target-distance-field';
import type { SettingsFieldsProps } from './use-competition-form';

const METRIC_LABELS: Record<Metric, string> = {
  reps: 'Reps',
  distance: 'Distance',
  time: 'Time',
  score: 'Score',
};

const VISIBILITY_OPTIONS: Option<Visibility>[] = [
  { value: 'public', label: 'Public' },
  { value: 'invite', label: 'Invite only' },
];

export function DisciplineFields(props: SettingsFieldsProps) {
  const { settings, onChange } = props;
  const applicable = getApplicableRules(settings);
  return (
    <>
      <SportField value={settings.sport} onChange={(sport) => onChange({ sport })} />
      <SegmentedControl
        label="Ranked by"
        options={METRICS_BY_SPORT[settings.sport].map((value) => ({
          value,
          label: METRIC_LABELS[value],
        }))}
        value={settings.metric}
        onChange={(metric) => onChange({ metric })}
      />
      {applicable.scoring && <ScoringFields {...props} />}
      {applicable.targetDistanceM && <TargetDistanceField {...props} />}
      {applicable.workout && <IndoorRuleFields {...props} />}
      {applicable.isImportAllowed && (
        <ListGroup>
          <SwitchRow
            icon={FileDown}
            title="Allow imported sessions"
            subtitle="From a watch or another app"
            value={settings.isImportAllowed}
            onChange={(isImportAllowed) => onChange({ isImportAllowed })}
          />
        </ListGroup>
      )}
    </>
  );
}

export function PeriodFields({ settings, errors, onChange }: SettingsFieldsProps) {
  const now = useNow();
  const start = new Date(settings.startsAt);
  const end = new Date(settings.endsAt);

  /** A start at or after the end moves the end too, and keeps the duration. */
  function changeStart(newStart: Date): void {
    const newEnd =
      newStart < end ? end : new Date(end.getTime() + newStart.getTime() - start.getTime());
    onChange({ startsAt: newStart.toISOString(), endsAt: newEnd.toISOString() });
  }

  return (
    <>
      <SectionHeader title="When" detail={start <= now ? 'Live once you publish' : undefined} />
      <Card>
        <DateTimeField
          label="Start"
          hasTime
          value={start}
          minimumDate={start < now ? start : now}
          onChange={changeStart}
        />
        <DateTimeField
          label="End"
          hasTime
          value={end}
          minimumDate={start}
          error={errors.endsAt?.message}
          onChange={(newEnd) => onChange({ endsAt: newEnd.toISOString() })}
        />
      </Card>
    </>
  );
}

export function VisibilityField({ settings, onChange }: SettingsFieldsProps) {
  return (
    <>
      <SectionHeader
        title="Who"
        detail={settings.visibility === 'public' ? 'Anyone can join' : 'By invitation or link'}
      />
      <SegmentedControl
        label="Visibility"
        options={VISIBILITY_OPTIONS}
        value={settings.visibility}
        onChange={(visibility) => onChange({ visibility })}
      />
    </>
  );
}
