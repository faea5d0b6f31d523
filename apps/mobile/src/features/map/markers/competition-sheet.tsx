import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { type Competition, isOpenState } from '@fitness/domain/competitions';
import type { MarkerOfKind } from '@fitness/domain/map';

import { MarkerSummary } from '@/components/geography';
import { useProfile } from '@/data/hooks';
import {
  describeRules,
  describeStatus,
  getCompetitionErrorText,
  useCompetition,
  useJoinCompetition,
} from '@/features/competitions';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { FieldError } from '@/ui/field-error';
import { formatCount } from '@/ui/format';
import { SPORT_APPEARANCES } from '@/ui/sport-appearance';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors } from '@/ui/tokens';
import { useNow } from '@/utilities/use-now';
import { DetailSheet } from './detail-sheet';

function CompetitionFacts({ competition }: { competition: Competition }) {
  const { distanceUnit } = useProfile();
  const status = describeStatus(competition, useNow());
  return (
    <Card style={styles.card}>
      <Row justify="space-between" style={{ flexWrap: 'wrap', rowGap: 0 }}>
        <Text variant="captionStrong" color={status.color}>
          {status.text}
        </Text>
        <Text variant="caption">{formatCount(competition.participantCount, 'athlete')}</Text>
      </Row>
      <Text>{describeRules(competition, distanceUnit)}</Text>
    </Card>
  );
}

function isJoinable({ ownStatus, state }: Competition): boolean {
  return ownStatus !== 'joined' && isOpenState(state);
}

function JoinButton({ competition }: { competition: Competition }) {
  const join = useJoinCompetition();
  return (
    <>
      <FieldError message={join.isError ? getCompetitionErrorText(join.error) : undefined} />
      <Button
        label="Join competition"
        icon={Plus}
        variant="accent"
        isLoading={join.isPending}
        onPress={() => join.mutate(competition.id)}
      />
    </>
  );
}

interface CompetitionSheetProps {
  marker: MarkerOfKind<'competition'>;
  onClose: () => void;
}

export function CompetitionSheet({ marker, onClose }: CompetitionSheetProps) {
  const { data: competition, error, refetch } = useCompetition(marker.id);
  const title = `${SPORT_APPEARANCES[marker.sport].label} competition`;
  return (
    <DetailSheet
      title={marker.title}
      summary={
        <MarkerSummary kind="competition" coordinates={marker} title={title}>
          {competition?.ownStatus === 'joined' && (
            <Badge label="Joined" icon={Check} color={colors.accent} />
          )}
        </MarkerSummary>
      }
      details={competition ? <CompetitionFacts competition={competition} /> : null}
      error={error}
      joinButton={
        competition && isJoinable(competition) && <JoinButton competition={competition} />
      }
      href={`/competitions/${marker.id}`}
      onRetry={() => void refetch()}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.surfaceRaised },
});
