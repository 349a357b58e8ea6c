import type { TeacherStatus } from '@remanso/core/model/account';
import type { List } from '@remanso/core/model/catalog';
import type {
  CeuLedger,
  TeacherRequest,
  Training,
  TrainingOutline,
} from '@remanso/core/model/teaching';
import type { TeacherCredentials } from '@remanso/core/validation/teaching';
import { api } from '../api';

const TeachingService = api.injectEndpoints({
  endpoints: build => ({
    /** Keyed by the account's status, so that a change of it asks again. */
    teacherRequest: build.query<TeacherRequest | null, TeacherStatus>({
      query: () => '/teacher-request',
    }),
    requestTeacherStatus: build.mutation<TeacherRequest, TeacherCredentials>({
      query: data => ({ method: 'PUT', url: '/teacher-request', data }),
    }),
    ledger: build.query<CeuLedger, void>({
      query: () => '/ceu',
      providesTags: ['Learning'],
    }),
    trainings: build.query<Training[], void>({
      query: () => '/trainings',
      // An account whose status has just been revoked is sent no offer.
      transformResponse: ({ items }: List<Training | TrainingOutline>) =>
        items.filter(training => 'checkoutUrl' in training),
    }),
  }),
});

export const {
  useTeacherRequestQuery,
  useRequestTeacherStatusMutation,
  useLedgerQuery,
  useTrainingsQuery,
} = TeachingService;
