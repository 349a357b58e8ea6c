import type { Language } from '@remanso/core/model/language';
import { wholeMinutes } from '@remanso/core/rules/duration';
import { useIsMember } from '../useAccount';
import { useWords } from '../useWords';

interface PlaylistFormat {
  /** The language of the recordings that this account is served, where they exist. */
  recordingLanguage: Language;
  formatDuration(durationSec: number): string;
}

export const usePlaylistFormat = (): PlaylistFormat => {
  const { t, language } = useWords();
  return {
    recordingLanguage: useIsMember() ? language : 'en',
    formatDuration(durationSec) {
      const totalMinutes = wholeMinutes(durationSec);
      const hours = Math.floor(totalMinutes / 60);
      const minutes = totalMinutes % 60;
      if (hours === 0) {
        return t('common.minutes', { count: minutes });
      }
      return minutes === 0
        ? t('library.hours', { hours })
        : t('library.hoursAndMinutes', { hours, minutes });
    },
  };
};
