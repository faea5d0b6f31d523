import Trophy from 'lucide-react-native/icons/trophy';
import { useMemo, useState } from 'react';

import { evaluateAttempt } from '@fitness/domain/competitions';
import type { Session } from '@fitness/domain/sessions';

import { useRecord } from '@/data/hooks';
import { Button } from '@/ui/button';
import { OfflineNotice } from '@/ui/error-state';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { colors } from '@/ui/tokens';
import { openCompetition } from './competition-row';
import { COMPETITION_ERROR_TEXTS } from './error-text';
import { useOwnCompetitions } from './queries';
import { SubmissionCard } from './submission-card';

/** Evaluates the session for each joined competition, including those that have closed since. */
function useEvaluations(session: Session) {
  const competitions = useOwnCompetitions();
  const recording = useRecord('recordings', session.id);
  return useMemo(() => {
    const attempt = { session, routePoints: recording?.routePoints ?? [] };
    return competitions
      .filter(
        ({ ownStatus, state }) =>
          ownStatus === 'joined' && state !== 'draft' && state !== 'cancelled',
      )
      .map((competition) => ({
        competition,
        ...evaluateAttempt(competition, attempt, Date.parse(session.endedAt)),
      }));
  }, [competitions, recording, session]);
}

/**
 * Offers the joined competitions that `session` fits. Without any it renders nothing, except for
 * an attempt, where it says why the attempt does not count.
 */
export function SubmitToCompetitionButton({ session }: { session: Session }) {
  const evaluations = useEvaluations(session);
  const candidates = evaluations.filter((evaluation) => 'entry' in evaluation);
  // A snapshot, so that a refetch neither removes a result nor starts a submission.
  const [sheetCandidates, setSheetCandidates] = useState<typeof candidates | null>(null);

  if (candidates.length === 0 && sheetCandidates === null) {
    const attempt = evaluations.find(({ competition }) => competition.id === session.competitionId);
    return attempt && 'rejectionCode' in attempt ? (
      <Notice
        title={`Not an entry for ${attempt.competition.title}`}
        message={COMPETITION_ERROR_TEXTS[attempt.rejectionCode]}
        icon={Trophy}
        color={colors.warning}
      />
    ) : null;
  }

  return (
    <>
      <Button
        label="Submit to competition"
        icon={Trophy}
        variant="accent"
        onPress={() => setSheetCandidates(candidates)}
      />
      {sheetCandidates && (
        <Sheet title="Your entry" onClose={() => setSheetCandidates(null)}>
          <OfflineNotice message="The session is saved. Submit it from your history when you are back online." />
          {sheetCandidates.map(({ competition, entry }) => (
            <SubmissionCard
              key={competition.id}
              competition={competition}
              sessionId={session.id}
              expectedEntry={entry}
              shouldSubmitOnMount={sheetCandidates.length === 1}
              onOpenLeaderboard={() => {
                setSheetCandidates(null);
                openCompetition(competition.id);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
