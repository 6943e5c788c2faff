import { parseServerUrl } from '@craftsman/domain/account/account-forms';
import { useLocalSearchParams } from 'expo-router';
import { Platform } from 'react-native';
import { useAccount } from '../../sync/account/account-context';

export interface SignInLink {
  serverUrl: string;
  linkToken: string;
}

/** A self-hosted domain cannot be a universal link of the app, so the web page hands the token over. */
export function createAppLink({ serverUrl, linkToken }: SignInLink): string {
  return `craftsman://sign-in?${new URLSearchParams({ server: serverUrl, token: linkToken })}`;
}

/** Reads the mailed link on the web, and the link from `createAppLink` on a phone. */
export function useSignInLink(): SignInLink | null {
  const { defaultServerUrl } = useAccount().auth;
  const params = useLocalSearchParams<{ '#'?: string; server?: string; token?: string }>();
  if (Platform.OS === 'web') {
    const linkToken = new URLSearchParams(params['#']).get('token');
    return defaultServerUrl && linkToken ? { serverUrl: defaultServerUrl, linkToken } : null;
  }
  if (typeof params.server !== 'string' || !params.token) return null;
  const serverUrl = parseServerUrl(params.server);
  return serverUrl.ok ? { serverUrl: serverUrl.value, linkToken: params.token } : null;
}
