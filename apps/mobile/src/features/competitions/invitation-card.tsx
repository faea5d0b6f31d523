import { StyleSheet } from 'react-native';

import type { Competition } from '@fitness/domain/competitions';

import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useShowToast } from '@/ui/toast';
import { colors, spacing, withOpacity } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { CompetitionSummary, openCompetition } from './competition-row';
import { getCompetitionErrorText } from './error-text';
import { useJoinCompetition, useLeaveCompetition } from './queries';

export function InvitationCard({ competition }: { competition: Competition }) {
  const { id, title, owner, visibility } = competition;
  const joinMutation = useJoinCompetition();
  const declineMutation = useLeaveCompetition();
  const showToast = useShowToast();
  const showError = (error: unknown) => showToast(getCompetitionErrorText(error), 'error');
  // Any participant can invite to a public competition, so its owner need not be the sender.
  const heading =
    owner && visibility === 'invite' ? `${owner.displayName} invites you` : 'You are invited';

  return (
    <Card style={styles.card}>
      <Text variant="label" color={colors.accent} numberOfLines={2} style={styles.heading}>
        {heading}
      </Text>
      <Touchable label={`${heading}: ${title}`} onPress={() => openCompetition(id)}>
        <Row>
          <CompetitionSummary competition={competition} />
        </Row>
      </Touchable>
      <Row gap={spacing.sm}>
        <Button
          label="Decline"
          accessibilityLabel={`Decline ${title}`}
          isCompact
          isFlexible
          isLoading={declineMutation.isPending}
          onPress={() => declineMutation.mutate(id, { onError: showError })}
        />
        <Button
          label="Accept"
          accessibilityLabel={`Accept ${title}`}
          variant="light"
          isCompact
          isFlexible
          isLoading={joinMutation.isPending}
          onPress={() =>
            joinMutation.mutate(id, {
              onSuccess: () => showToast(`You joined ${title}`),
              onError: showError,
            })
          }
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, borderWidth: 1, borderColor: withOpacity(colors.accent, 0.3) },
  heading: { marginTop: spacing.xs, marginHorizontal: spacing.xs },
});
