import { router } from 'expo-router';
import Bubbles from 'lucide-react-native/icons/bubbles';

import type { Profile } from '@fitness/domain/profile';
import { computeRepCount, getSessionTitle, type Session } from '@fitness/domain/sessions';

import { ExerciseTile } from '@/components/exercises';
import { useIsSynced, useProfile } from '@/data/hooks';
import {
  formatDuration,
  formatNumber,
  formatPastDate,
  formatQuantity,
  getDistanceQuantity,
  getRepQuantity,
  getShortTonnageQuantity,
  type Quantity,
} from '@/ui/format';
import { IconTile } from '@/ui/icon-tile';
import { ListRow } from '@/ui/list-row';
import { QuantityText } from '@/ui/metric';
import { SPORT_APPEARANCES } from '@/ui/sport-appearance';
import { colors } from '@/ui/tokens';

const TILE_SIZE = 44;

function getResult(session: Session, profile: Profile): Quantity | null {
  if (session.kind === 'outdoor')
    return getDistanceQuantity(session.distanceM ?? 0, profile.distanceUnit, 1);
  if (session.kind === 'bubble') return { value: formatNumber(session.score ?? 0), unit: 'popped' };
  if (session.tonnageKg > 0 && session.score === null)
    return getShortTonnageQuantity(session.tonnageKg, profile.weightUnit);
  const repCount = computeRepCount(session.stepResults);
  return repCount === 0 ? null : getRepQuantity(repCount);
}

function SessionTile({ session }: { session: Session }) {
  if (session.kind === 'bubble')
    return <IconTile icon={Bubbles} color={colors.game} size={TILE_SIZE} />;
  const { icon, color } = SPORT_APPEARANCES[session.sport];
  const [exercise] = session.stepResults;
  return exercise ? (
    <ExerciseTile exercise={exercise} color={color} size={TILE_SIZE} />
  ) : (
    <IconTile icon={icon} color={color} size={TILE_SIZE} />
  );
}

export function SessionRow({
  session,
  isResultHidden,
}: {
  session: Session;
  isResultHidden?: boolean;
}) {
  const result = getResult(session, useProfile());
  const isSynced = useIsSynced('sessions', session.id);
  const title = getSessionTitle(session);
  const subtitle = [
    formatPastDate(new Date(session.startedAt)),
    formatDuration(session.activeSec),
    ...(isSynced ? [] : ['Not synced']),
  ].join(' · ');
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      accessibilityLabel={[title, subtitle, ...(result ? [formatQuantity(result)] : [])].join(', ')}
      leading={<SessionTile session={session} />}
      trailing={result && !isResultHidden && <QuantityText {...result} size="numberSmall" />}
      onPress={() => router.push(`/summary/${session.id}`)}
    />
  );
}
