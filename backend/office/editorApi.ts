import type { ErrorBody } from '@remanso/core/errors/codes';
import type { List } from '@remanso/core/model/catalog';
import type { Difference, Media } from '@remanso/core/model/publishing';
import type { Publication } from '@remanso/core/validation/publishing';
import axios, {
  type AxiosError,
  type AxiosRequestConfig,
  type Method,
} from 'axios';
import { Refusal } from '../src/http/Refusal';

const getBackendUrl = (): string =>
  process.env.PUBLIC_URL || `http://localhost:${process.env.PORT || 4000}`;

const toOperatorError = ({
  response,
  code,
}: AxiosError<Partial<ErrorBody>>): Error => {
  const refusal = response?.data?.error;
  if (refusal?.code) {
    return new Refusal(refusal.code, refusal.message, refusal.details);
  }
  return new Error(
    response
      ? `${getBackendUrl()} answered ${response.status} ${response.statusText}. Check PUBLIC_URL, and any proxy's limits.`
      : `The backend at ${getBackendUrl()} cannot be reached (${code}). Check PUBLIC_URL, then run this again.`,
  );
};

export const callEditorApi = async <T = void>(
  method: Method,
  path: string,
  data?: unknown,
  { headers, ...config }: AxiosRequestConfig = {},
): Promise<T> => {
  const editorKey = process.env.EDITOR_KEY?.trim();
  if (!editorKey) {
    throw new Error('Set EDITOR_KEY to the backend’s editor key.');
  }
  const response = await axios<T>({
    method,
    baseURL: getBackendUrl(),
    url: `/editor/${path}`,
    data,
    headers: { ...headers, Authorization: `Bearer ${editorKey}` },
    // To follow a redirect, axios would hold a whole upload in memory.
    maxRedirects: 0,
    ...config,
  }).catch(error => {
    throw toOperatorError(error);
  });
  return response.data;
};

export const pathTo = (...parts: string[]): string =>
  parts.map(encodeURIComponent).join('/');

export const fetchList = async <T>(
  path: string,
  params?: object,
): Promise<T[]> =>
  (await callEditorApi<List<T>>('get', path, undefined, { params })).items;

export const sendPublication = async (
  request: Publication & { dryRun?: boolean; media?: Media[] },
): Promise<Difference[]> =>
  (await callEditorApi<List<Difference>>('post', 'catalog', request)).items;
