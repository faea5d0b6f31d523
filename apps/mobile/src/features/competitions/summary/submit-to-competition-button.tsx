import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';

import type { Session } from '@fitness/domain/sessions';

import { openCompetition } from '@/features/competitions/competition-row';
import { Button } from '@/ui/button';
import { OfflineNotice } from '@/ui/error-state';
import { Sheet } from '@/ui/sheet';
import { SubmissionCard } from './submission-card';
import { listAccepted, useEvaluations } from './use-evaluations';

/** Offers the joined `best` competitions that `session` fits. Without any it renders nothing. */
export function SubmitToCompetitionButton({ session }: { session: Session }) {
  const candidates = listAccepted(useEvaluations(session), 'best');
  // A snapshot, so that a refetch neither removes a result nor starts a submission.
  const [sheetCandidates, setSheetCandidates] = useState<typeof candidates | null>(null);
  if (candidates.length === 0 && sheetCandidates === null) return null;

  const isAttempt = session.competitionId !== null;
  const isForOthersOnly = isAttempt && !candidates.some(({ isAttempted }) => isAttempted);
  return (
    <>
      <Button
        label={isForOthersOnly ? 'Enter another competition' : 'Submit to competition'}
        icon={Trophy}
        variant={isAttempt && !isForOthersOnly ? 'accent' : 'light'}
        onPress={() => setSheetCandidates(candidates)}
      />
      {sheetCandidates && (
        <Sheet title="Your entry" onClose={() => setSheetCandidates(null)}>
          <OfflineNotice message="The session is saved. Submit it from your history when you are back online." />
          {sheetCandidates.map(({ competition, entry, isAttempted }) => (
            <SubmissionCard
              key={competition.id}
              competition={competition}
              sessionId={session.id}
              expectedEntry={entry}
              shouldSubmitOnMount={isAttempt ? isAttempted : sheetCandidates.length === 1}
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
