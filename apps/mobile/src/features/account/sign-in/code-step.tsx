import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MIN,
  SIGN_IN_CODE_RESEND_DELAY_SEC,
} from '@fitness/domain/auth';

import { useAuthenticator } from '@/data/auth/auth-context';
import type { CodeRequest } from '@/data/auth/code-request';
import { Button } from '@/ui/button';
import { formatClock } from '@/ui/format';
import { NavigationHeader } from '@/ui/header';
import { Screen } from '@/ui/screen';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useShowToast } from '@/ui/toast';
import { colors, spacing } from '@/ui/tokens';
import { useNow } from '@/utilities/use-now';
import { CodeField } from './code-field';
import { SignInError } from './sign-in-error';

export function CodeStep({ email, sentAtMs, onBack }: CodeRequest & { onBack: () => void }) {
  const authenticator = useAuthenticator();
  const showToast = useShowToast();
  const now = useNow(1000);
  const [code, setCode] = useState('');
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);
  const resendDelaySec =
    SIGN_IN_CODE_RESEND_DELAY_SEC - Math.floor(Math.max(0, now.getTime() - sentAtMs) / 1000);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  function runRequest(request: Promise<void>): void {
    setIsPending(true);
    setError(null);
    void request.catch(setError).finally(() => setIsPending(false));
  }

  function changeCode(newCode: string): void {
    if (isPending || newCode === code) return;
    setCode(newCode);
    setError(null);
    if (newCode.length === SIGN_IN_CODE_LENGTH)
      runRequest(authenticator.verifyCode(email, newCode));
  }

  async function resendCode(): Promise<void> {
    await authenticator.requestCode(email);
    setCode('');
    showToast('A new code is on its way');
  }

  const footer = (
    <>
      {resendDelaySec > 0 ? (
        <Text variant="caption" isCentered>
          You can ask for a new code in {formatClock(resendDelaySec)}
        </Text>
      ) : (
        <Button
          label="Send a new code"
          isDisabled={isPending}
          onPress={() => runRequest(resendCode())}
        />
      )}
      <Button
        label="Sign in"
        variant="accent"
        isDisabled={code.length < SIGN_IN_CODE_LENGTH}
        isLoading={isPending}
        onPress={() => runRequest(authenticator.verifyCode(email, code))}
      />
    </>
  );

  return (
    <Screen header={<NavigationHeader onBack={onBack} />} footer={footer}>
      <Column gap={spacing.xs} style={{ marginBottom: spacing.md }}>
        <Text role="heading" variant="title">
          Check your email
        </Text>
        <Text color={colors.textMuted}>
          Enter the six-digit code sent to <Text variant="bodyStrong">{email}</Text>. It works for{' '}
          {SIGN_IN_CODE_LIFETIME_MIN} minutes.
        </Text>
      </Column>
      <CodeField code={code} isInvalid={error !== null} onChange={changeCode} />
      {error !== null && <SignInError error={error} />}
    </Screen>
  );
}
