import { subDays } from 'date-fns/subDays';
import { useEffect, useState } from 'react';
import { useUpdatesQuery } from '../../services/updates/UpdatesService';
import {
  noticesRead,
  selectReadNoticeIds,
} from '../../store/updates/updatesSlice';
import { useAccount } from '../useAccount';
import { useAppDispatch, useAppSelector } from '../useStore';

/** A notice older than this at sign-up never counts as unread. */
const MAX_AGE_AT_SIGN_UP_DAYS = 14;

const useUnreadNoticeIds = (readIds: string[]): string[] => {
  const { data: notices = [] } = useUpdatesQuery();
  const { createdAt } = useAccount().user;
  const cutoff = subDays(createdAt, MAX_AGE_AT_SIGN_UP_DAYS).toISOString();
  return notices
    .filter(notice => notice.publishedAt > cutoff)
    .map(notice => notice.id)
    .filter(id => !readIds.includes(id));
};

export const useHasUnreadNotices = (): boolean => {
  const readIds = useAppSelector(selectReadNoticeIds);
  return useUnreadNoticeIds(readIds).length > 0;
};

/** Marks every loaded notice as read. Returns the ids that were unread on mount. */
export const useMarkNoticesRead = (): string[] => {
  const dispatch = useAppDispatch();
  const { data: notices } = useUpdatesQuery();
  const readIds = useAppSelector(selectReadNoticeIds);
  const [readIdsOnMount] = useState(readIds);

  useEffect(() => {
    if (notices) {
      dispatch(noticesRead(notices.map(notice => notice.id)));
    }
  }, [dispatch, notices]);

  return useUnreadNoticeIds(readIdsOnMount);
};
