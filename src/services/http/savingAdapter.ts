import axios, { AxiosError, type AxiosAdapter } from 'axios';
import type { Download, FileSaver } from '../../types/files';

export type FileLabel = Pick<Download, 'name' | 'mimeType'>;

/** Lets the phone carry a request, which still gets the client's token, refresh and retry. */
export const savingAdapter =
  (files: FileSaver, label: FileLabel): AxiosAdapter =>
  async config => {
    const { status, data = null } = await files.save({
      ...label,
      url: axios.getUri(config),
      authorization: String(config.headers.Authorization),
      timeout: config.timeout,
    });
    const response = { status, data, statusText: '', headers: {}, config };
    if (status !== 200) {
      throw new AxiosError(
        'Download refused',
        undefined,
        config,
        null,
        response,
      );
    }
    return response;
  };
