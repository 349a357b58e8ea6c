import { api } from '../api';
import type { Extra } from '../extra';
import { savingAdapter, type FileLabel } from './savingAdapter';

export interface BackendFile extends FileLabel {
  /** The backend's route, with any query. */
  path: string;
}

export const { useSaveFileMutation } = api.injectEndpoints({
  endpoints: build => ({
    saveFile: build.mutation<unknown, BackendFile>({
      queryFn: ({ path, ...label }, { extra }, _options, request) =>
        request({
          url: path,
          adapter: savingAdapter((extra as Extra).device.files, label),
        }),
    }),
  }),
});
