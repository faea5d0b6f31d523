import Trophy from 'lucide-react-native/icons/trophy';

import type { Session } from '@fitness/domain/sessions';

import { COMPETITION_ERROR_TEXTS } from '@/features/competitions/error-text';
import { Notice } from '@/ui/notice';
import { colors } from '@/ui/tokens';
import { ContributionCards } from './contribution-cards';
import { listAccepted, useEvaluations } from './use-evaluations';

/** Says why an attempt does not count, and what the session adds to each of the user's totals. */
export function CompetitionResults({ session }: { session: Session }) {
  const evaluations = useEvaluations(session);
  const attempt = evaluations.find(({ isAttempted }) => isAttempted);
  const contributions = listAccepted(evaluations, 'total');

  function getFailureText(): string | null {
    if (attempt?.competition.state === 'cancelled') {
      return `${COMPETITION_ERROR_TEXTS.competition_cancelled} The session still counts toward your stats.`;
    }
    return attempt && 'rejectionCode' in attempt
      ? COMPETITION_ERROR_TEXTS[attempt.rejectionCode]
      : null;
  }

  const failureText = getFailureText();
  return (
    <>
      {attempt && failureText !== null && (
        <Notice
          title={`Not an entry for ${attempt.competition.title}`}
          message={failureText}
          icon={Trophy}
          color={colors.warning}
        />
      )}
      {contributions.length > 0 && (
        <ContributionCards sessionId={session.id} contributions={contributions} />
      )}
    </>
  );
}
