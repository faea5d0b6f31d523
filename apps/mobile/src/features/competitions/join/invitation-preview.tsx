import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { type Competition, isOpenState } from '@fitness/domain/competitions';

import { useProfile } from '@/data/hooks';
import {
  describeGoal,
  describeRules,
  describeStatus,
} from '@/features/competitions/competition-text';
import { CompetitionTile } from '@/features/competitions/competition-tile';
import { getCompetitionErrorText } from '@/features/competitions/error-text';
import { PodiumPreview } from '@/features/competitions/podium-preview';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { FieldError } from '@/ui/field-error';
import { formatCount, formatDate } from '@/ui/format';
import { NavigationHeader, TitleHeader } from '@/ui/header';
import { ListGroup, ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useNow } from '@/utilities/use-now';

interface InvitationPreviewProps {
  competition: Competition;
  isJoining: boolean;
  error: Error | null;
  onJoin: () => void;
}

/** What the holder of a link sees of an invite-only competition: its rules, and no participant. */
export function InvitationPreview({
  competition,
  isJoining,
  error,
  onJoin,
}: InvitationPreviewProps) {
  const { distanceUnit } = useProfile();
  const { state, text, color } = describeStatus(competition, useNow());
  const { title, owner, participantCount, startsAt, endsAt } = competition;

  const footer = isOpenState(state) ? (
    <>
      <Text variant="caption" isCentered>
        The other participants will see your name and results.
      </Text>
      <FieldError message={error ? getCompetitionErrorText(error) : undefined} />
      <Button label="Join competition" variant="accent" isLoading={isJoining} onPress={onJoin} />
    </>
  ) : (
    <Notice message="This competition is over, so nobody can join it any more." />
  );
  return (
    <Screen
      header={
        <NavigationHeader center={<Badge label={text} color={color} hasDot={state === 'live'} />} />
      }
      footer={footer}
    >
      <TitleHeader
        overline={owner ? `${owner.displayName} invites you` : 'You are invited'}
        title={title}
      />
      <View aria-hidden>
        <PodiumPreview />
      </View>
      <ListGroup>
        <ListRow
          leading={<CompetitionTile rules={competition} />}
          title={describeGoal(competition, distanceUnit)}
          subtitle={describeRules(competition, distanceUnit)}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={CalendarClock}
          title={`Until ${formatDate(new Date(endsAt))}`}
          subtitle={`From ${formatDate(new Date(startsAt))}`}
        />
        <ListRow
          icon={Lock}
          title="Invite only"
          subtitle={`${formatCount(participantCount, 'participant')} so far`}
        />
      </ListGroup>
    </Screen>
  );
}
