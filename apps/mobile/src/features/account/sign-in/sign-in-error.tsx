import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { ApiError } from '@fitness/domain/api';
import type { AuthErrorCode } from '@fitness/domain/auth';

import { getErrorMessage } from '@/ui/error-message';
import { Notice } from '@/ui/notice';
import { colors } from '@/ui/tokens';

const MESSAGES: Record<AuthErrorCode, string> = {
  invalid_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
};

export function SignInError({ error }: { error: unknown }) {
  const isRateLimited = error instanceof ApiError && error.errorCode === 'rate_limited';
  return (
    <Notice
      title={isRateLimited ? 'Sign-in is paused' : 'Sign-in failed, try again'}
      message={getErrorMessage(error, MESSAGES)}
      icon={CircleAlert}
      color={colors.error}
    />
  );
}
