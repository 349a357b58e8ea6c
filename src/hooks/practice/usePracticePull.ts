import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { RequestError } from '../../services/http/RequestError';
import { flushPractice } from '../../store/practice/actions';
import { pullWanted } from '../../store/practice/practiceSlice';
import { useAppDispatch, useAppSelector } from '../useStore';

export interface PracticePull {
  /** The phone has a copy of the account's practice, however old. */
  loaded: boolean;
  /** Why it has none. */
  error: RequestError | null;
  retry(): void;
}

/** Asks what other phones did each time the screen comes into view. */
export const usePracticePull = (): PracticePull => {
  const dispatch = useAppDispatch();
  const loaded = useAppSelector(state => state.practice.recent.cursor !== null);
  const error = useAppSelector(state =>
    loaded ? null : state.practice.failure,
  );
  useFocusEffect(
    useCallback(() => {
      dispatch(pullWanted());
    }, [dispatch]),
  );
  return { loaded, error, retry: () => dispatch(flushPractice()) };
};
