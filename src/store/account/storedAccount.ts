import { storedPart } from '../persistence';
import { accountReceived, selectAccount } from './accountSlice';

export const storedAccount = storedPart({
  name: 'account',
  version: 1,
  kind: 'cache',
  select: selectAccount,
  restore: accountReceived,
});
