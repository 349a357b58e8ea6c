import type { ContentCard, List, Teacher } from '@remanso/core/model/catalog';
import type { Term } from '@remanso/core/model/vocabulary';
import { cardsQuery } from '@remanso/core/validation/catalog';
import { slugParams } from '@remanso/core/validation/fields';
import type { Context } from '../context';
import { Refusal } from '../http/Refusal';
import { route, type Route } from '../http/route';
import { readItem } from './item';

export const catalogRoutes = (context: Context): Route[] => {
  const { catalog } = context;
  return [
    route({
      method: 'get',
      path: '/content/:id',
      access: 'account',
      params: slugParams,
      handle: ({ userId, params }) => readItem(context, userId, params.id),
    }),
    route({
      method: 'get',
      path: '/cards',
      access: 'token',
      query: cardsQuery,
      handle: ({ query }): List<ContentCard> => ({
        items: query.ids.flatMap(id => catalog.card(id) ?? []),
      }),
    }),
    route({
      method: 'get',
      path: '/vocabulary',
      access: 'token',
      handle: (): List<Term> => ({ items: catalog.shelf().terms }),
    }),
    route({
      method: 'get',
      path: '/teachers',
      access: 'token',
      handle: (): List<Teacher> => ({ items: catalog.shelf().teachers }),
    }),
    route({
      method: 'get',
      path: '/teachers/:id',
      access: 'token',
      params: slugParams,
      handle({ params }): Teacher {
        const { teachers } = catalog.shelf();
        const teacher = teachers.find(({ id }) => id === params.id);
        if (!teacher) {
          throw new Refusal('not_found');
        }
        return teacher;
      },
    }),
  ];
};
