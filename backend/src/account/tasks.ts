import type { TaskList } from 'graphile-worker';
import { unseal } from '../auth/keys';
import { sweepExpired } from '../auth/sweep';
import type { Context } from '../context';

export const ACCOUNT_CRON = ['17 * * * * sweep_expired_sign_ins'];

export const accountTasks = ({
  db,
  now,
  providers,
  settings,
}: Context): TaskList => ({
  sweep_expired_sign_ins: () => sweepExpired(db, now()),
  async revoke_apple_token(payload) {
    const { sealedToken } = payload as { sealedToken: string };
    await providers.apple?.revoke(
      await unseal(settings.SECRET_KEY, sealedToken),
    );
  },
});
