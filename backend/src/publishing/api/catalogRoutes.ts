import { slugParams } from '@remanso/core/validation/fields';
import {
  itemPageSchema,
  MAX_PUBLICATION_MB,
  publicationRequestSchema,
} from '@remanso/core/validation/publishingRequests';
import type { Context } from '../../context';
import { Refusal } from '../../http/Refusal';
import { route, type Route } from '../../http/route';
import { publish } from '../catalog/publish';
import { readItemPage, readItemRecords } from '../catalog/readItems';
import { readRequest } from '../catalog/readRequest';
import { removeTeacher, removeTerm } from '../catalog/removals';
import { readTeacherRecords } from '../catalog/teachers';
import { readTermRecords } from '../catalog/terms';
import { withChangeLog } from '../changeLog';

const LISTS = [
  { section: 'teachers', read: readTeacherRecords, remove: removeTeacher },
  { section: 'terms', read: readTermRecords, remove: removeTerm },
];

export const editorCatalogRoutes = (context: Context): Route[] => [
  route({
    method: 'post',
    path: '/editor/catalog',
    access: 'editor',
    body: publicationRequestSchema,
    bodyLimit: `${MAX_PUBLICATION_MB}mb`,
    async handle({ body }) {
      const { publication, faults } = await readRequest(body);
      const dryRun = body.dryRun ? { media: body.media } : undefined;
      return { items: await publish(context, publication, { dryRun, faults }) };
    },
  }),
  route({
    method: 'get',
    path: '/editor/items',
    access: 'editor',
    query: itemPageSchema,
    handle: async ({ query }) => ({
      items: await readItemPage(context.db, query.after),
    }),
  }),
  route({
    method: 'get',
    path: '/editor/items/:id',
    access: 'editor',
    params: slugParams,
    async handle({ params: { id } }) {
      const [item] = await readItemRecords(context.db, [id]);
      if (!item) {
        throw new Refusal('not_found', `No item has the id ${id}.`);
      }
      return item;
    },
  }),
  ...LISTS.flatMap(({ section, read, remove }) => [
    route({
      method: 'get',
      path: `/editor/${section}`,
      access: 'editor',
      handle: async () => ({ items: await read(context.db) }),
    }),
    route({
      method: 'delete',
      path: `/editor/${section}/:id`,
      access: 'editor',
      params: slugParams,
      async handle({ params: { id } }) {
        await withChangeLog(
          context,
          { action: 'withdraw', subject: `${section}/${id}` },
          tx => remove(tx, id),
        );
      },
    }),
  ]),
];
