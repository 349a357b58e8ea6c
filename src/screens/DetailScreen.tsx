import type { FC } from 'react';
import { ClassActions } from '../components/catalog/ClassActions';
import { ItemPage } from '../components/catalog/ItemPage';
import { PoseList } from '../components/catalog/PoseList';
import { AppText, Section } from '../components/common';
import { useVocabulary } from '../hooks/catalog/useVocabulary';
import { useWords } from '../hooks/useWords';
import type { ScreenProps } from '../navigation/screens';

export const DetailScreen: FC<ScreenProps<'Detail'>> = ({ route }) => {
  const { t } = useWords();
  const { nameOf } = useVocabulary();
  return (
    <ItemPage
      id={route.params.id}
      renderActions={card => <ClassActions card={card} />}
      renderMore={item => (
        <>
          {item.props.length > 0 && (
            <Section title={t('catalog.props')}>
              <AppText>{item.props.map(nameOf).join(' · ')}</AppText>
            </Section>
          )}
          <PoseList item={item} />
        </>
      )}
    />
  );
};
