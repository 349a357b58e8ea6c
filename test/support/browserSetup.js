import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Runs the site in a process of its own, and tells the workers where it is. */
export default async function browserSetup() {
  const site = fork(new URL('siteProcess.js', import.meta.url), {
    execArgv: ['--import', 'tsx'],
  });
  const exited = once(site, 'exit');
  const [addresses] = await Promise.race([
    once(site, 'message'),
    exited.then(() => Promise.reject(new Error('The site did not start.'))),
  ]);
  Object.assign(process.env, addresses);

  return async () => {
    site.disconnect();
    await exited;
  };
}
