import { useState } from 'react';

import { useAuthenticator, useAuthState } from '@/data/auth/auth-context';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';

export function SignInScreen() {
  const authenticator = useAuthenticator();
  const authState = useAuthState();
  const [previousEmail, setPreviousEmail] = useState<string | null>(null);
  if (authState.status !== 'signedOut') return null;

  const { codeRequest, expiredEmail, isAccountDeleted } = authState;
  if (codeRequest === null) {
    return (
      <EmailStep
        initialEmail={previousEmail ?? expiredEmail ?? ''}
        isExpired={expiredEmail !== null}
        isAccountDeleted={isAccountDeleted}
      />
    );
  }
  return (
    <CodeStep
      {...codeRequest}
      onBack={() => {
        setPreviousEmail(codeRequest.email);
        void authenticator.cancelCodeRequest();
      }}
    />
  );
}
