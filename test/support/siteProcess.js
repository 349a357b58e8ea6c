import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { startSite } from './site';

const site = await startSite();

// Makes accounts for the test workers, which run in other processes.
const desk = createServer(async (req, res) =>
  res.end(JSON.stringify(await site.backend.signUp(await json(req)))),
);
await once(desk.listen(0, '127.0.0.1'), 'listening');

process.once('disconnect', () => site.close().finally(() => process.exit()));
process.send({
  TEST_APP_URL: site.appUrl,
  TEST_BACKEND_URL: site.backend.url,
  TEST_DESK_URL: `http://127.0.0.1:${desk.address().port}`,
  TEST_EDITOR_KEY: site.backend.context.settings.EDITOR_KEY,
});
