import { useNavigation } from '@react-navigation/native';
import type { UpdateNotice } from '@remanso/core/model/updates';
import type { FC } from 'react';
import { View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { SCREENS } from '../../navigation/screens';
import { SPACE, themedStyles } from '../../theme';
import { ContentTile } from '../catalog/ContentTile';
import { Portrait } from '../catalog/Portrait';
import { AppText, Card, ListRow, Row, Strip, Tag } from '../common';

interface Props {
  notice: UpdateNotice;
  unread: boolean;
}

export const NoticeCard: FC<Props> = ({ notice, unread }) => {
  const styles = useStyles();
  const { t, pick, date } = useWords();
  const navigation = useNavigation();
  const { cards, teachers } = notice;

  return (
    <View role="article" aria-label={pick(notice.title)} style={styles.notice}>
      <View style={styles.text}>
        <Row wrap>
          <AppText variant="eyebrow" tone="brand">
            {date(notice.publishedAt)}
          </AppText>
          {unread && <Tag label={t('learning.updates.unread')} />}
        </Row>
        <AppText role="heading" variant="figure">
          {pick(notice.title)}
        </AppText>
        <AppText>{pick(notice.body)}</AppText>
      </View>
      {teachers.length > 0 && (
        <Card rows>
          {teachers.map(({ id, name, photoUrl }) => (
            <ListRow
              key={id}
              role="link"
              leading={<Portrait url={photoUrl} size={44} />}
              title={name}
              line={t('learning.updates.newTeacher')}
              onPress={() => navigation.navigate(SCREENS.teacher, { id })}
            />
          ))}
        </Card>
      )}
      {cards.length > 0 && (
        <Strip key={notice.id} gap={SPACE.cards}>
          {cards.map(card => (
            <ContentTile key={card.id} card={card} />
          ))}
        </Strip>
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  notice: {
    gap: SPACE.padding,
    paddingTop: SPACE.cards,
    paddingBottom: SPACE.sections,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  text: { gap: SPACE.chips },
}));
