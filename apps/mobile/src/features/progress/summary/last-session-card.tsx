import type { WeightUnit } from '@fitness/domain/common';
import { computeRepCount, type Session } from '@fitness/domain/sessions';

import { useProfile } from '@/data/hooks';
import { Card } from '@/ui/card';
import {
  formatClock,
  formatNumber,
  formatPastDate,
  formatQuantity,
  getTonnageQuantity,
} from '@/ui/format';
import { SectionHeader } from '@/ui/section-header';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors } from '@/ui/tokens';

interface Measure {
  label: string;
  getValue: (session: Session) => number | null;
  formatValue: (value: number, weightUnit: WeightUnit) => string;
  /** Less time or a lower heart rate can also mean less work, so those get no verdict. */
  isGainHighlighted?: boolean;
}

const MEASURES: Measure[] = [
  {
    label: 'Reps',
    getValue: (session) => computeRepCount(session.stepResults),
    formatValue: (value) => formatNumber(value),
    isGainHighlighted: true,
  },
  {
    label: 'Tonnage',
    getValue: (session) => session.tonnageKg,
    formatValue: (value, unit) => formatQuantity(getTonnageQuantity(value, unit)),
    isGainHighlighted: true,
  },
  { label: 'Duration', getValue: (session) => session.activeSec, formatValue: formatClock },
  {
    label: 'Avg heart rate',
    getValue: (session) => session.hrAvg,
    formatValue: (value) => `${value} bpm`,
  },
];

function ChangeRow({
  measure,
  session,
  lastSession,
}: {
  measure: Measure;
  session: Session;
  lastSession: Session;
}) {
  const { weightUnit } = useProfile();
  const value = measure.getValue(session);
  const lastValue = measure.getValue(lastSession);
  if (value === null || lastValue === null || (value === 0 && lastValue === 0)) return null;

  const change = value - lastValue;
  const changeText =
    change === 0
      ? 'Same'
      : `${change > 0 ? '+' : '−'}${measure.formatValue(Math.abs(change), weightUnit)}`;
  const lastText = `was ${measure.formatValue(lastValue, weightUnit)}`;
  return (
    <Row
      accessible
      role="group"
      aria-label={`${measure.label} since last time: ${changeText}, ${lastText}`}
    >
      <Column gap={0} isFlexible>
        <Text variant="bodyStrong">{measure.label}</Text>
        <Text variant="caption">{lastText}</Text>
      </Column>
      <Text
        variant="numberSmall"
        color={change > 0 && measure.isGainHighlighted ? colors.accent : colors.text}
      >
        {changeText}
      </Text>
    </Row>
  );
}

/** Compares a session with the previous session of the same workout. */
export function LastSessionCard({
  session,
  lastSession,
}: {
  session: Session;
  lastSession: Session;
}) {
  return (
    <>
      <SectionHeader
        title="Since last time"
        detail={formatPastDate(new Date(lastSession.startedAt))}
      />
      <Card>
        {MEASURES.map((measure) => (
          <ChangeRow
            key={measure.label}
            measure={measure}
            session={session}
            lastSession={lastSession}
          />
        ))}
      </Card>
    </>
  );
}
