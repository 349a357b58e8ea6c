import { StackActions, useNavigation } from '@react-navigation/native';
import type { ContentCard } from '@remanso/core/model/catalog';
import { isLocked } from '@remanso/core/rules/access';
import { SCREENS } from '../../navigation/screens';
import { useIsMember } from '../useAccount';

type OpenLesson = (lesson: ContentCard, courseId?: string) => void;

/** Opens the Player, the Reader or the Paywall. With `replace`, Back leads to the course. */
export const useOpenLesson = (how: 'push' | 'replace' = 'push'): OpenLesson => {
  const navigation = useNavigation();
  const member = useIsMember();
  return (lesson, courseId) => {
    const screen = lesson.format === 'text' ? SCREENS.reader : SCREENS.player;
    const params = { id: lesson.id, courseId };
    if (isLocked(lesson, member)) {
      navigation.navigate(SCREENS.paywall);
    } else if (how === 'replace') {
      navigation.dispatch(StackActions.replace(screen, params));
    } else {
      navigation.navigate(screen, params);
    }
  };
};
