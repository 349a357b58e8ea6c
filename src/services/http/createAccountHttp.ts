import type { Tokens } from '@remanso/core/model/account';
import { tokensSchema } from '@remanso/core/validation/signIn';
import {
  isAxiosError,
  type AxiosInstance,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { TokenVault } from '../../types/device';
import type { SignOutReason } from '../extra';
import { createHttp } from './createHttp';
import { toRequestError } from './RequestError';

interface Bearer {
  vault: TokenVault;
  /** The sign-in is over for good. Trouble that may pass never calls this. */
  onEnded(reason: SignOutReason): void;
}

/** Sends the account's token, and answers any number of 401s with one refresh and a retry each. */
export const createAccountHttp = (
  baseURL: string,
  signal: AbortSignal,
  { vault, onEnded }: Bearer,
): AxiosInstance => {
  const http = createHttp(baseURL, signal);
  const plain = createHttp(baseURL, signal);
  // Held here, since the keychain is slow and may be unreadable on a locked phone.
  let authorization: string | undefined;
  let refreshing: Promise<void> | undefined;

  const hold = ({ accessToken }: Tokens): void => {
    authorization = `Bearer ${accessToken}`;
  };

  const readTokens = async (): Promise<Tokens> => {
    const tokens = await vault.read();
    if (!tokens) {
      // As after a backup is restored to another phone.
      onEnded('expired');
      throw new Error('No tokens are stored');
    }
    return tokens;
  };

  const authorize = async (
    request: InternalAxiosRequestConfig,
  ): Promise<InternalAxiosRequestConfig> => {
    if (!authorization) {
      hold(await readTokens());
    }
    request.headers.Authorization = authorization;
    return request;
  };

  const refresh = async (): Promise<void> => {
    try {
      const { refreshToken } = await readTokens();
      const { data } = await plain.post('/auth/refresh', {
        refreshToken,
      });
      // A proxy's 200 page must not overwrite the stored tokens.
      const tokens = await tokensSchema.validate(data);
      await vault.write(tokens);
      hold(tokens);
    } catch (error) {
      const { code } = toRequestError(error);
      if (code === 'unauthorized' || code === 'account_deleted') {
        onEnded(code === 'account_deleted' ? 'deleted' : 'expired');
      }
      throw error;
    } finally {
      refreshing = undefined;
    }
  };

  http.interceptors.request.use(authorize);
  http.interceptors.response.use(null, async error => {
    if (!isAxiosError(error) || error.response?.status !== 401) {
      throw error;
    }
    const request = error.response.config;
    // A late 401 for a token that is already replaced needs only its retry.
    if (request.headers.Authorization === authorization) {
      refreshing ??= refresh();
    }
    await refreshing;
    return plain.request(await authorize(request));
  });
  return http;
};
