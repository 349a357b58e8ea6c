import { api } from '../../services/api';
import { LearningService } from '../../services/learning/LearningService';
import { selectCompletionsSynced } from '../practice/selectors';
import type { Effect } from '../types';
import { watch } from '../watch';

const { enrollments, certificates } = LearningService.endpoints;
const AFRESH = { forceRefetch: true };

/** Keeps enrollments and certificates on the phone, and asks again once a completion has synced. */
export const keepLearning: Effect = store => {
  const stops = [
    store.dispatch(enrollments.initiate(undefined, AFRESH)).unsubscribe,
    store.dispatch(certificates.initiate(undefined, AFRESH)).unsubscribe,
    watch(store, selectCompletionsSynced, () =>
      store.dispatch(api.util.invalidateTags(['Learning'])),
    ),
  ];
  return () => stops.forEach(stop => stop());
};
