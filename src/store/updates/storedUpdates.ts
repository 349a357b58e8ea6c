import { storedPart } from '../persistence';
import { noticesRead, selectReadNoticeIds } from './updatesSlice';

export const storedUpdates = storedPart({
  name: 'readNoticeIds',
  version: 1,
  kind: 'cache',
  select: selectReadNoticeIds,
  restore: noticesRead,
});
