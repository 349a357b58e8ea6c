import {
  useSaveFileMutation,
  type BackendFile,
} from '../services/http/FileService';
import { errorCode } from '../services/http/RequestError';
import { useToast } from './useToast';
import { useWords } from './useWords';

interface FileSaving {
  saving: boolean;
  /** Says how it went in a toast, and never rejects. */
  save(file: BackendFile): Promise<void>;
}

export const useSaveFile = (): FileSaving => {
  const { t } = useWords();
  const toast = useToast();
  const [saveFile, { isLoading }] = useSaveFileMutation();
  return {
    saving: isLoading,
    async save(file) {
      const { error } = await saveFile(file);
      if (!error) {
        toast.confirm(t('account.file.saved', { name: file.name }));
      } else if (errorCode(error) === 'offline') {
        toast.warn(t('account.file.notSaved'));
      } else {
        toast.fail(error);
      }
    },
  };
};
