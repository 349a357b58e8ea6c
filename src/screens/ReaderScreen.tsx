import { isLocked } from '@remanso/core/rules/access';
import type { FC } from 'react';
import { ItemPage } from '../components/catalog/ItemPage';
import { SaveButton } from '../components/catalog/SaveButton';
import { Fill, Row } from '../components/common';
import { UnlockButton } from '../components/courses/UnlockButton';
import { Article } from '../components/reader/Article';
import { useItem } from '../hooks/catalog/useItem';
import { useIsMember } from '../hooks/useAccount';
import type { ScreenProps } from '../navigation/screens';
import { SPACE } from '../theme';

export const ReaderScreen: FC<ScreenProps<'Reader'>> = ({ route }) => {
  const { id, courseId } = route.params;
  const { card, ...itemQuery } = useItem(id);
  const member = useIsMember();

  if (!card || isLocked(card, member) || itemQuery.item?.bodyHtml === null) {
    return (
      <ItemPage
        id={id}
        renderActions={article => (
          <Row gap={SPACE.cards}>
            <Fill>
              <UnlockButton />
            </Fill>
            <SaveButton raised card={article} />
          </Row>
        )}
      />
    );
  }
  return <Article key={id} card={card} courseId={courseId} {...itemQuery} />;
};
