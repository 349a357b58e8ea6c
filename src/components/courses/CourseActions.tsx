import type { ContentCard } from '@remanso/core/model/catalog';
import { isLocked } from '@remanso/core/rules/access';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEnroll } from '../../hooks/learning/useEnroll';
import { useStanding } from '../../hooks/learning/useStanding';
import { useIsMember } from '../../hooks/useAccount';
import { useWords } from '../../hooks/useWords';
import { SPACE } from '../../theme';
import { ActionRow } from '../catalog/ActionRow';
import { SaveButton } from '../catalog/SaveButton';
import { Button } from '../common';
import { CertificateButton } from './CertificateButton';
import { ContinueButton } from './ContinueButton';
import { CourseProgress } from './CourseProgress';
import { UnlockButton } from './UnlockButton';

interface Props {
  course: ContentCard;
}

const PrimaryAction: FC<Props> = ({ course }) => {
  const { t } = useWords();
  const { enrolled, finished } = useStanding(course);
  const { enrollInCourse, isEnrolling } = useEnroll(course.id);
  const locked = isLocked(course, useIsMember());

  if (enrolled && finished) {
    return (
      <CertificateButton
        courseId={course.id}
        fallback={<ContinueButton course={course} />}
      />
    );
  }
  if (locked) {
    return <UnlockButton />;
  }
  return enrolled ? (
    <ContinueButton course={course} />
  ) : (
    <Button
      label={t('learning.enroll')}
      busy={isEnrolling}
      onPress={enrollInCourse}
    />
  );
};

export const CourseActions: FC<Props> = ({ course }) => (
  <View style={styles.actions}>
    <CourseProgress course={course} />
    <ActionRow primary={<PrimaryAction course={course} />}>
      <SaveButton raised card={course} />
    </ActionRow>
  </View>
);

const styles = StyleSheet.create({ actions: { gap: SPACE.padding } });
