import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Swords from 'lucide-react-native/icons/swords';
import Trophy from 'lucide-react-native/icons/trophy';
import User from 'lucide-react-native/icons/user';
import { StyleSheet, View } from 'react-native';

import type { ReferenceEntry } from '@fitness/domain/competitions';

import { useHudLayout } from '@/components/hud';
import { useShowActionSheet } from '@/ui/action-sheet';
import { IconButton } from '@/ui/button';
import { FillBar } from '@/ui/fill-bar';
import { useFontScale } from '@/ui/font-scale';
import { formatOrdinal } from '@/ui/format';
import { Column, Row } from '@/ui/stack';
import { createDisplayStyle, Text } from '@/ui/text';
import { colors, radii, sizes, spacing } from '@/ui/tokens';
import { describeRaceGap } from './gap-announcer';
import type { Race } from './use-race';

const NAME_WIDTH = 80;
const REFERENCE_ICONS = { next: ChevronsUp, leader: Trophy, own: User };

export function getReferenceName({ kind, rank }: ReferenceEntry): string {
  return kind === 'own' ? 'Your best' : `${formatOrdinal(rank)} place`;
}

interface LaneProps {
  name: string;
  repCount: number;
  maxRepCount: number;
  color: string;
}

function Lane({ name, repCount, maxRepCount, color }: LaneProps) {
  const { isCompact } = useHudLayout();
  const nameWidth = NAME_WIDTH * useFontScale();
  return (
    <Row>
      <Text
        variant="bodyStrong"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={{ width: nameWidth }}
      >
        {name}
      </Text>
      <Column isFlexible>
        <FillBar fraction={repCount / maxRepCount} color={color} height={12} />
      </Column>
      <Text
        allowFontScaling={false}
        style={[createDisplayStyle(isCompact ? 22 : 30), styles.count]}
      >
        {repCount}
      </Text>
    </Row>
  );
}

/** Both rep counts at the same elapsed time, on the scale of the reference's final count. */
export function RaceBar({
  race: { referenceEntry, ownRepCount, referenceRepCount },
}: {
  race: Race;
}) {
  const name = getReferenceName(referenceEntry);
  const maxRepCount = Math.max(ownRepCount, referenceEntry.repOffsetsMs.length);
  const gapText = describeRaceGap(ownRepCount - referenceRepCount);
  return (
    <View
      accessible
      role="group"
      aria-label={`You ${ownRepCount}, ${name} ${referenceRepCount}: ${gapText}`}
      style={styles.bar}
    >
      <Lane name="You" repCount={ownRepCount} maxRepCount={maxRepCount} color={colors.accent} />
      <Lane
        name={name}
        repCount={referenceRepCount}
        maxRepCount={maxRepCount}
        color={colors.game}
      />
    </View>
  );
}

/** The gap, large enough to read from the floor. `RaceBar` gives it to screen readers. */
export function RaceGap({ race }: { race: Race }) {
  const { isCompact } = useHudLayout();
  const repGap = race.ownRepCount - race.referenceRepCount;
  const { sign, label, color } =
    repGap < 0
      ? { sign: '−', label: 'behind', color: colors.warning }
      : {
          sign: repGap > 0 ? '+' : '',
          label: repGap > 0 ? 'ahead' : 'level',
          color: colors.accent,
        };
  return (
    <View aria-hidden style={styles.gap}>
      <Text color={color} allowFontScaling={false} style={createDisplayStyle(isCompact ? 40 : 56)}>
        {sign}
        {Math.abs(repGap)}
      </Text>
      <Text variant="bodyStrong">{label}</Text>
    </View>
  );
}

/** Offers the other entries to race against. It renders nothing if there is only one. */
export function ReferenceButton({ race: { referenceEntries, selectReference } }: { race: Race }) {
  const showActionSheet = useShowActionSheet();
  if (referenceEntries.length === 1) return null;
  const actions = referenceEntries.map((entry) => ({
    label: getReferenceName(entry),
    icon: REFERENCE_ICONS[entry.kind],
    onPress: () => selectReference(entry.kind),
  }));
  return (
    <IconButton
      label="Choose whom to race"
      icon={Swords}
      size={sizes.button}
      onPress={() => showActionSheet({ title: 'Race against', actions })}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  count: { minWidth: 40, textAlign: 'right' },
  gap: { alignItems: 'center', pointerEvents: 'none' },
});
