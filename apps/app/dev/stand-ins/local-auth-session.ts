import type { AuthSession } from '@craftsman/domain/services/auth-session';
import { ServiceError } from '@craftsman/domain/services/service-error';

async function refuseRequest(): Promise<never> {
  const message = '"npm run dev:local" has no server. Use "npm run dev" to sign in.';
  throw new ServiceError('refused', { refusal: { code: 'localMode', message } });
}

/** Keeps the app in local mode, without an account. */
export const localAuthSession: AuthSession = {
  defaultServerUrl: 'http://localhost',
  onChange(listener) {
    listener({ session: null, isExpired: false });
    return () => undefined;
  },
  requestCode: refuseRequest,
  createSession: refuseRequest,
  signIn: refuseRequest,
  signOut: async () => undefined,
  getAccountDetails: refuseRequest,
  setPassword: refuseRequest,
  signOutDevice: refuseRequest,
  deleteAccount: refuseRequest,
};
