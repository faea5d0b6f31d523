import { useState } from 'react';

import { useAuthState } from '@/data/auth/auth-context';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';

export function SignInScreen() {
  const authState = useAuthState();
  const expiredEmail = authState.status === 'signedOut' ? authState.expiredEmail : null;
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (isCodeSent) return <CodeStep email={email} onBack={() => setIsCodeSent(false)} />;
  return (
    <EmailStep
      initialEmail={email}
      isExpired={expiredEmail !== null}
      onCodeSent={(recipientEmail) => {
        setEmail(recipientEmail);
        setIsCodeSent(true);
      }}
    />
  );
}
