import type { ContentCard, ContentItem } from '@remanso/core/model/catalog';
import type { FC } from 'react';
import { useCardWords } from '../../hooks/catalog/useCardWords';
import { useIsMember } from '../../hooks/useAccount';
import { useWords } from '../../hooks/useWords';
import { Tag } from '../common';

interface Props {
  item: ContentCard & Pick<ContentItem, 'captionLanguages'>;
}

/** Says so when an item will not come in the language that the person chose. */
export const LanguageNote: FC<Props> = ({ item }) => {
  const { t, language } = useWords();
  const member = useIsMember();
  const served = useCardWords().servedIn(item);
  if (served === language) {
    return null;
  }
  if (language === 'es' && !member) {
    return <Tag icon="translate" label={t('catalog.spanishForMembers')} />;
  }
  const captioned = item.captionLanguages.includes(language);
  return (
    <Tag
      icon="translate"
      label={t(`catalog.${captioned ? 'captionedIn' : 'onlyIn'}.${served}`)}
    />
  );
};
