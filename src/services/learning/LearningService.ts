import type { List } from '@remanso/core/model/catalog';
import type { Certificate, Enrollment } from '@remanso/core/model/learning';
import keyBy from 'lodash/keyBy';
import { api } from '../api';

export const LearningService = api.injectEndpoints({
  endpoints: build => ({
    /** By course id. */
    enrollments: build.query<Record<string, Enrollment>, void>({
      query: () => '/enrollments',
      transformResponse: ({ items }: List<Enrollment>) =>
        keyBy(items, 'courseId'),
      providesTags: ['Learning'],
    }),
    enroll: build.mutation<Enrollment, { courseId: string; timeZone: string }>({
      query: ({ courseId, timeZone }) => ({
        method: 'POST',
        url: `/courses/${courseId}/enrollment`,
        data: { timeZone },
      }),
      async onQueryStarted({ courseId }, { dispatch, queryFulfilled }) {
        const reply = await queryFulfilled.catch(() => undefined);
        if (reply) {
          dispatch(
            LearningService.util.updateQueryData(
              'enrollments',
              undefined,
              known => ({ ...known, [courseId]: reply.data }),
            ),
          );
        }
      },
      invalidatesTags: ['Learning'],
    }),
    certificates: build.query<Certificate[], void>({
      query: () => '/certificates',
      transformResponse: ({ items }: List<Certificate>) => items,
      providesTags: ['Learning'],
    }),
  }),
});

export const { useEnrollmentsQuery, useEnrollMutation, useCertificatesQuery } =
  LearningService;
