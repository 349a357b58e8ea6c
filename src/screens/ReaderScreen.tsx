import { isLocked } from '@remanso/core/rules/access';
import type { FC } from 'react';
import { ActionRow } from '../components/catalog/ActionRow';
import { ItemPage } from '../components/catalog/ItemPage';
import { SaveButton } from '../components/catalog/SaveButton';
import { UnlockButton } from '../components/courses/UnlockButton';
import { Article } from '../components/reader/Article';
import { useItem } from '../hooks/catalog/useItem';
import { useIsMember } from '../hooks/useAccount';
import type { ScreenProps } from '../navigation/screens';

export const ReaderScreen: FC<ScreenProps<'Reader'>> = ({ route }) => {
  const { id, courseId } = route.params;
  const { card, ...itemQuery } = useItem(id);
  const member = useIsMember();

  if (!card || isLocked(card, member) || itemQuery.item?.bodyHtml === null) {
    return (
      <ItemPage
        id={id}
        renderActions={article => (
          <ActionRow primary={<UnlockButton />}>
            <SaveButton raised card={article} />
          </ActionRow>
        )}
      />
    );
  }
  return <Article key={id} card={card} courseId={courseId} {...itemQuery} />;
};
