import axios, { type AxiosInstance } from 'axios';

const TIMEOUT_MS = 15_000;

/** Once `signal` aborts, the client sends nothing more. */
export const createHttp = (
  baseURL: string,
  signal?: AbortSignal,
): AxiosInstance => axios.create({ baseURL, signal, timeout: TIMEOUT_MS });
