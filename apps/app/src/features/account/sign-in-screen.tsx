import type { Session } from '@craftsman/domain/services/auth-session';
import { router, useLocalSearchParams } from 'expo-router';
import { use, useState, type ReactNode } from 'react';
import { CompanyContext } from '../../data/company/use-company';
import { readPreference, writePreference } from '../../platform/preferences';
import { useAccount } from '../../sync/account/account-context';
import { StartRedirect } from '../../ui/navigation/navigator';
import { Spinner } from '../../ui/progress';
import { useCommand } from '../common/use-command';
import type { SubmitCredentials } from './address-step';
import { CredentialSteps } from './credential-steps';
import { JoinStep } from './join-step';
import { LinkStep } from './link-step';
import { useSignInLink } from './use-sign-in-link';

const SERVER_PREFERENCE = 'serverUrl';

export function SignInScreen(): ReactNode {
  const { auth, session, isExpired, signIn } = useAccount();
  const hasCompany = use(CompanyContext) !== null;
  const { mode } = useLocalSearchParams();
  const runCommand = useCommand();
  const link = useSignInLink();
  const [unjoinedSession, setUnjoinedSession] = useState<Session>();
  const [isCompleting, setIsCompleting] = useState(false);

  async function completeSignIn(newSession: Session, joinsLocalData: boolean): Promise<void> {
    writePreference(SERVER_PREFERENCE, newSession.serverUrl);
    setIsCompleting(true);
    router.setParams({ '#': '', token: undefined });
    await runCommand(() => signIn(newSession, { joinsLocalData }));
    setIsCompleting(false);
  }

  const submitCredentials: SubmitCredentials = async (serverUrl, credentials) => {
    const newSession = await auth.createSession(serverUrl, credentials);
    const hasLocalData = session === null && hasCompany;
    if (hasLocalData) setUnjoinedSession(newSession);
    else await completeSignIn(newSession, false);
  };

  if (isCompleting) return <Spinner />;
  if (session && !isExpired && !link) return <StartRedirect />;
  if (unjoinedSession) {
    return (
      <JoinStep
        session={unjoinedSession}
        onAnswer={(joinsLocalData) => completeSignIn(unjoinedSession, joinsLocalData)}
      />
    );
  }
  if (link) return <LinkStep link={link} onSubmit={submitCredentials} />;
  return (
    <CredentialSteps
      initialMode={mode === 'create' || mode === 'code' ? mode : 'password'}
      initialAddress={{
        serverUrl: readPreference(SERVER_PREFERENCE) ?? auth.defaultServerUrl ?? '',
        email: session?.email ?? '',
      }}
      onSubmit={submitCredentials}
    />
  );
}
