import type { ContentCard } from '@remanso/core/model/catalog';
import { wholeMinutes } from '@remanso/core/rules/duration';
import { resumeAt } from '@remanso/core/rules/playback';
import { selectProgress } from '../../store/practice/selectors';
import { useSelectorInFocus } from '../practice/useSelectorInFocus';
import { useWords } from '../useWords';
import { useCardWords } from './useCardWords';

/** Such as "4 min left", for a class that is under way. */
export const useTimeLeft = (card: ContentCard): string | undefined => {
  const { t } = useWords();
  const durationSec = useCardWords().durationSec(card);
  const minutes = useSelectorInFocus(state => {
    const positionSec = resumeAt(selectProgress(state, card.id));
    return positionSec > 0
      ? wholeMinutes(durationSec - positionSec)
      : undefined;
  });
  return minutes ? t('catalog.left', { count: minutes }) : undefined;
};
