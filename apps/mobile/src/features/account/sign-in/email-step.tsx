import { zodResolver } from '@hookform/resolvers/zod';
import LinkIcon from 'lucide-react-native/icons/link';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { requestSignInCodeEndpoint } from '@fitness/domain/auth';

import { usePendingLink } from '@/components/links';
import { useAuthenticator } from '@/data/auth/auth-context';
import { OperatorLinkBar } from '@/features/account/operator-links/operator-link-bar';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { TextField } from '@/ui/text-field';
import { SignInError } from './sign-in-error';
import { SignInHero } from './sign-in-hero';

interface EmailStepProps {
  initialEmail: string;
  isExpired: boolean;
  isAccountDeleted: boolean;
}

export function EmailStep({ initialEmail, isExpired, isAccountDeleted }: EmailStepProps) {
  const authenticator = useAuthenticator();
  const pendingLink = usePendingLink();
  const [requestError, setRequestError] = useState<unknown>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(requestSignInCodeEndpoint.body),
    defaultValues: { email: initialEmail },
  });

  const submitEmail = handleSubmit(async ({ email }) => {
    setRequestError(null);
    try {
      await authenticator.requestCode(email);
    } catch (error) {
      setRequestError(error);
    }
  });

  const footer = (
    <>
      {requestError !== null && <SignInError error={requestError} />}
      {isExpired && requestError === null && (
        <Notice message="Sign in again to keep syncing. Your training is safe on this phone." />
      )}
      {isAccountDeleted && requestError === null && (
        <Notice
          title="Your account is deleted"
          message="Its data has been erased from this phone."
        />
      )}
      {pendingLink && requestError === null && (
        <Notice
          icon={LinkIcon}
          message="Sign in with your email, and your link opens right after."
        />
      )}
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            label="Email"
            placeholder="you@example.com"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            value={field.value}
            error={fieldState.error && 'Enter an email address like you@example.com.'}
            onChangeText={field.onChange}
            onSubmitEditing={() => void submitEmail()}
          />
        )}
      />
      <Button
        label="Email me a code"
        variant="accent"
        isLoading={formState.isSubmitting}
        onPress={() => void submitEmail()}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <SignInHero />
      <OperatorLinkBar />
    </Screen>
  );
}
