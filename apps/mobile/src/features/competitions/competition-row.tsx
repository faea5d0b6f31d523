import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';

import type { Competition } from '@fitness/domain/competitions';

import { useProfile } from '@/data/hooks';
import { TouchableCard } from '@/ui/card';
import { formatNumber } from '@/ui/format';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radii, spacing } from '@/ui/tokens';
import { useNow } from '@/utilities/use-now';
import { describeGoal, describeStatus } from './competition-text';
import { CompetitionTile } from './competition-tile';
import { describeTotal, TotalProgress } from './total-progress';

export function openCompetition(competitionId: string): void {
  router.navigate(`/competitions/${competitionId}`);
}

/** The tile, title, goal and status of a competition, for use inside a `Row`. */
export function CompetitionSummary({ competition }: { competition: Competition }) {
  const { distanceUnit } = useProfile();
  const status = describeStatus(competition, useNow());
  return (
    <>
      <CompetitionTile rules={competition} />
      <Column gap={1} isFlexible>
        <Text variant="bodyStrong" numberOfLines={2}>
          {competition.title}
        </Text>
        <Row gap={spacing.xs}>
          {competition.visibility === 'invite' && <Lock size={12} color={colors.textMuted} />}
          <Text variant="caption" numberOfLines={1} style={styles.shrinkable}>
            {describeGoal(competition, distanceUnit)}
          </Text>
        </Row>
        <Row gap={5}>
          {status.state === 'live' && <View style={styles.liveDot} />}
          <Text variant="caption" style={styles.shrinkable}>
            <Text variant="captionStrong" color={status.color}>
              {status.label}
            </Text>
            {status.detail}
          </Text>
        </Row>
      </Column>
    </>
  );
}

/** Shows the user's rank, or else the number of participants, and opens the competition. */
export function CompetitionRow({ competition }: { competition: Competition }) {
  const { id, title, ownRank, participantCount } = competition;
  const status = describeStatus(competition, useNow());
  const totalText = describeTotal(competition, useProfile().distanceUnit);
  const [number, caption] =
    ownRank === null
      ? [formatNumber(participantCount), 'joined']
      : [formatNumber(ownRank), `of ${formatNumber(participantCount)}`];
  return (
    <TouchableCard
      label={`${title}, ${status.text}, ${ownRank === null ? '' : 'rank '}${number} ${caption}${totalText === null ? '' : `, ${totalText}`}`}
      onPress={() => openCompetition(id)}
      style={styles.card}
    >
      <Row>
        <CompetitionSummary competition={competition} />
        <Column gap={0} align="center" style={styles.count}>
          <Text variant="numberSmall" color={ownRank === null ? colors.text : colors.accent}>
            {ownRank === null ? number : `#${number}`}
          </Text>
          <Text variant="caption">{caption}</Text>
        </Column>
      </Row>
      <TotalProgress competition={competition} />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  shrinkable: { flexShrink: 1 },
  liveDot: { width: 7, height: 7, borderRadius: radii.pill, backgroundColor: colors.live },
  count: { minWidth: 44 },
});
