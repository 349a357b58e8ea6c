import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { isLocked, isMember } from '@remanso/core/rules/access';
import express from 'express';
import { FIXTURE_ITEMS, FIXTURE_TERMS } from './fixtureItems';

const DAY_MS = 86_400_000;

const accountOf = ({ status = 'active', plan = 'monthly', ...profile }) => {
  const id = randomUUID();
  return {
    user: {
      id,
      authId: randomUUID(),
      displayName: 'Marisol Vega',
      email: 'marisol@remanso.test',
      phone: null,
      language: 'en',
      interests: [],
      level: 'beginner',
      avoided: [],
      hideAvoided: false,
      onboarded: true,
      isTeacher: false,
      teacherStatus: 'none',
      createdAt: new Date().toISOString(),
      ...profile,
    },
    entitlement: {
      userId: id,
      status,
      plan,
      trialEndsAt: null,
      expiresAt: new Date(
        Date.now() + (status === 'expired' ? -DAY_MS : DAY_MS),
      ).toISOString(),
      journalUnlocked: false,
    },
  };
};

const refuse = (res, status, code) =>
  res.status(status).json({ error: { code, message: code } });

/**
 * A small stand-in for the backend's catalog, on loopback, for one account.
 * `routes(app)` may add routes, which come before its own.
 */
export const startCatalogStandIn = async ({
  items = FIXTURE_ITEMS,
  routes,
  ...person
} = {}) => {
  const account = accountOf(person);
  const requests = [];
  const app = express().use(express.json(), (req, _res, next) => {
    requests.push({
      method: req.method,
      path: req.path,
      query: req.query,
      body: req.body,
    });
    next();
  });
  routes?.(app);

  app.param('item', (_req, res, next, id) => {
    res.locals.item = items.find(item => item.id === id);
    return res.locals.item ? next() : refuse(res, 404, 'not_found');
  });
  app.get('/me', (_req, res) => res.json(account));
  app.get('/vocabulary', (_req, res) => res.json({ items: FIXTURE_TERMS }));
  app.get('/cards', ({ query }, res) =>
    res.json({
      items: items.filter(({ id }) => query.ids.split(',').includes(id)),
    }),
  );
  app.get('/content', ({ query: { q = '', benefit } }, res) => {
    const found = items.filter(
      item =>
        item.title.en.toLowerCase().includes(q) &&
        (!benefit || item.benefits.includes(benefit)),
    );
    res.json({
      items: found,
      total: found.length,
      asOf: new Date().toISOString(),
      understood: [],
    });
  });
  app.get('/content/:item', (_req, res) => res.json(res.locals.item));
  app.get('/content/:item/stream', (_req, res) => {
    const { item } = res.locals;
    return isLocked(item, isMember(account.entitlement, Date.now()))
      ? refuse(res, 403, 'locked')
      : res.json({
          ...item.recordings[0],
          url: `http://127.0.0.1/${item.id}.mp4`,
          expiresAt: new Date(Date.now() + DAY_MS).toISOString(),
          captions: [],
          timeline: item.timelines.en,
        });
  });
  app.use((_req, res) => refuse(res, 503, 'unavailable'));

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    account,
    requests,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
};
