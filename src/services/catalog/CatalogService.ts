import type {
  ContentCard,
  ContentItem,
  List,
  Teacher,
} from '@remanso/core/model/catalog';
import type { Language } from '@remanso/core/model/language';
import {
  PAGE_SIZE,
  type ContentPage,
  type ContentQuery,
  type Suggestion,
} from '@remanso/core/model/search';
import type { Term } from '@remanso/core/model/vocabulary';
import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import { api } from '../api';

type PageParam = Pick<ContentQuery, 'asOf'> & { page: number };

const searchRequest = (query: ContentQuery) => ({
  url: '/content',
  params: mapValues(
    query,
    value => (Array.isArray(value) ? value.join() : value) || undefined,
  ),
});

export const CatalogService = api.injectEndpoints({
  endpoints: build => ({
    search: build.infiniteQuery<ContentPage, ContentQuery, PageParam>({
      query: ({ queryArg, pageParam }) =>
        searchRequest({ ...queryArg, ...pageParam }),
      infiniteQueryOptions: {
        initialPageParam: { page: 1 },
        getNextPageParam: ({ total, asOf }, _pages, { page }) =>
          page * PAGE_SIZE < total ? { page: page + 1, asOf } : undefined,
        refetchCachedPages: false,
      },
    }),
    firstPage: build.query<ContentPage, ContentQuery>({ query: searchRequest }),
    suggestions: build.query<
      List<Suggestion>,
      { q: string; language: Language }
    >({
      query: params => ({ url: '/suggestions', params }),
      keepUnusedDataFor: 60,
    }),
    item: build.query<ContentItem, string>({
      query: id => `/content/${encodeURIComponent(id)}`,
      providesTags: ['Gated'],
    }),
    cards: build.query<List<ContentCard>, string[]>({
      query: ids => ({ url: '/cards', params: { ids: ids.join() } }),
      keepUnusedDataFor: 0,
    }),
    vocabulary: build.query<Record<string, Term>, void>({
      query: () => '/vocabulary',
      transformResponse: ({ items }: List<Term>) => keyBy(items, 'id'),
    }),
    teachers: build.query<Record<string, Teacher>, void>({
      query: () => '/teachers',
      transformResponse: ({ items }: List<Teacher>) => keyBy(items, 'id'),
    }),
  }),
});

export const {
  useSearchInfiniteQuery,
  useFirstPageQuery,
  useSuggestionsQuery,
  useItemQuery,
  useCardsQuery,
  useTeachersQuery,
} = CatalogService;
