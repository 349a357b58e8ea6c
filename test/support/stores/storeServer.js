import { once } from 'node:events';
import { millisecondsInDay } from 'date-fns/constants';
import express from 'express';

const TEST_START_MS = Date.now();

/** Returns the timestamp `dayOffset` days from the start of the test file. */
export const getDayMs = dayOffset =>
  TEST_START_MS + dayOffset * millisecondsInDay;

export const getDayIso = dayOffset =>
  new Date(getDayMs(dayOffset)).toISOString();

/**
 * Starts a loopback server with the routes that `addRoutes` registers. While
 * `fault` is an HTTP status or `'timeout'`, every request fails that way.
 */
export const startStoreServer = async addRoutes => {
  const storeServer = { fault: null };
  const app = express().use((_req, res, next) => {
    if (!storeServer.fault) {
      next();
    } else if (storeServer.fault !== 'timeout') {
      res.status(storeServer.fault).json({});
    }
  });
  addRoutes(app);
  const httpServer = app.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  return Object.assign(storeServer, {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    close() {
      httpServer.close();
      httpServer.closeAllConnections();
    },
  });
};

/** Sets `run_at` to now for every queued job of `taskName`. */
export const runJobsNow = (backend, taskName) =>
  backend.context.pool.query(
    `select graphile_worker.reschedule_jobs(array_agg(id), run_at => now()),
            pg_notify('jobs:insert', '{"count": 2}')
     from graphile_worker.jobs where task_identifier = $1`,
    [taskName],
  );

export const getEntitlement = async account =>
  (await account.get('/me')).body.entitlement;
