import { StackActions, useNavigation } from '@react-navigation/native';
import type { ContentItem } from '@remanso/core/model/catalog';
import { lessonAfter } from '@remanso/core/rules/courses';
import type { FC } from 'react';
import { useCardWords } from '../../hooks/catalog/useCardWords';
import { useItem } from '../../hooks/catalog/useItem';
import { useOpenLesson } from '../../hooks/learning/useOpenLesson';
import { useStanding } from '../../hooks/learning/useStanding';
import { useWords } from '../../hooks/useWords';
import { SCREENS } from '../../navigation/screens';
import { Button } from '../common';
import { CertificateButton } from './CertificateButton';

interface Props {
  courseId: string;
  lessonId: string;
}

interface OfferProps {
  course: ContentItem;
  lessonId: string;
}

const Offer: FC<OfferProps> = ({ course, lessonId }) => {
  const { t } = useWords();
  const words = useCardWords();
  const navigation = useNavigation();
  const open = useOpenLesson('replace');
  const { id, lessonIds = [], lessons } = course;
  const nextId = lessonAfter(lessonId, lessonIds, useStanding(course));
  const next = lessons.find(lesson => lesson.id === nextId);

  if (next) {
    return (
      <Button
        icon="skip-next"
        label={t('learning.next', { title: words.title(next) })}
        onPress={() => open(next, id)}
      />
    );
  }
  return (
    <CertificateButton
      courseId={id}
      how="replace"
      fallback={
        <Button
          label={t('learning.backToCourse')}
          onPress={() =>
            navigation.dispatch(StackActions.popTo(SCREENS.course, { id }))
          }
        />
      }
    />
  );
};

/** Offers what follows a lesson, in place of the lesson's screen: another, or the certificate. */
export const NextLessonButton: FC<Props> = ({ courseId, lessonId }) => {
  const { item } = useItem(courseId);
  return item && <Offer course={item} lessonId={lessonId} />;
};
