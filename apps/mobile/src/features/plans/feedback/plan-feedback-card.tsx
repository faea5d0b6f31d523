import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Equal from 'lucide-react-native/icons/equal';
import { useCallback } from 'react';

import { FITNESS_TEST, isGeneratedWorkout, listSessionTracks } from '@fitness/domain/plans';
import type { Profile } from '@fitness/domain/profile';
import type { EffortRating, Session } from '@fitness/domain/sessions';

import { useStoreWrite } from '@/components/sync';
import { useLocalQuery, useProfile } from '@/data/hooks';
import type { LocalStore } from '@/data/store/local-store';
import { PLAN_TOPICS, readPlanHistory } from '@/features/plans/read-plan';
import { Card } from '@/ui/card';
import { IconTile } from '@/ui/icon-tile';
import { type Option, SegmentedControl } from '@/ui/segmented-control';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors } from '@/ui/tokens';
import { type ChangeDescription, describeRunChange, describeTrackChange } from './change-text';

const RATING_OPTIONS: Option<EffortRating>[] = [
  { value: 'too-easy', label: 'Too easy' },
  { value: 'right', label: 'Right' },
  { value: 'too-hard', label: 'Too hard' },
];

const DIRECTION_APPEARANCES = {
  harder: { icon: ArrowUp, color: colors.accent },
  easier: { icon: ArrowDown, color: colors.rest },
  same: { icon: Equal, color: colors.textMuted },
};

/** Returns what `sessionId` changed, or null unless it is the latest session of the active plan. */
function readChanges(
  store: LocalStore,
  profile: Profile,
  sessionId: string,
): ChangeDescription[] | null {
  const history = readPlanHistory(store, profile);
  const session = history?.sessions.at(-1);
  if (!history || session?.id !== sessionId) return null;
  const { trackChanges, runChange } = history.progress;
  if (runChange) return [describeRunChange(runChange)];
  const isTest = session.workoutId === FITNESS_TEST.id;
  return listSessionTracks(history.context, session)
    .flatMap(({ id }) => trackChanges[id] ?? [])
    .filter(({ reason }) => (reason === 'test') === isTest)
    .map((change) => describeTrackChange(change, profile.weightUnit));
}

function ChangeRow({ title, detail, reason, direction }: ChangeDescription) {
  return (
    <Row accessible>
      <IconTile {...DIRECTION_APPEARANCES[direction]} size={36} />
      <Column gap={0} isFlexible>
        <Text variant="bodyStrong">
          {title}: {detail}
        </Text>
        <Text variant="caption">{reason}</Text>
      </Column>
    </Row>
  );
}

function FeedbackCard({ session }: { session: Session }) {
  const profile = useProfile();
  const writeToStore = useStoreWrite();
  const changes = useLocalQuery(
    PLAN_TOPICS,
    useCallback((store) => readChanges(store, profile, session.id), [profile, session.id]),
  );
  if (changes === null || changes.length === 0) return null;
  const isTest = session.workoutId === FITNESS_TEST.id;

  return (
    <Card>
      <Text role="heading" variant="heading">
        {isTest ? 'Your starting point' : 'How was it?'}
      </Text>
      {!isTest && (
        <>
          <SegmentedControl
            label="How was it?"
            options={RATING_OPTIONS}
            value={session.effortRating ?? null}
            onChange={(effortRating) =>
              writeToStore((store) =>
                store.saveEdit('sessions', session, { ...session, effortRating }),
              )
            }
            isOnSurface
          />
          <Text variant="label">Next time</Text>
        </>
      )}
      {changes.map((change) => (
        <ChangeRow key={change.title} {...change} />
      ))}
    </Card>
  );
}

/** Takes the rating of a plan's latest session, and says what it changes and why. */
export function PlanFeedbackCard({ session }: { session: Session }) {
  return isGeneratedWorkout(session.workoutId) ? <FeedbackCard session={session} /> : null;
}
