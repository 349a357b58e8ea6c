import axios, { type AxiosInstance } from 'axios';
import type { TokenVault } from '../../types/device';

const TIMEOUT_MS = 15_000;

export interface Bearer {
  vault: TokenVault;
  /** The backend has ended this sign-in for good. */
  onRefused(): void;
}

/** One account's client. Once `signal` aborts, it sends nothing more. */
export const createHttp = (
  baseURL: string,
  signal: AbortSignal,
  bearer?: Bearer,
): AxiosInstance => {
  const http = axios.create({ baseURL, signal, timeout: TIMEOUT_MS });
  if (bearer) {
    http.interceptors.request.use(async request => {
      const tokens = await bearer.vault.read();
      request.headers.setAuthorization(`Bearer ${tokens?.accessToken}`);
      return request;
    });
  }
  return http;
};
