import type {
  RequestStatus,
  TeacherRequest,
} from '@remanso/core/model/teaching';
import { useAccountQuery } from '../../services/account/AccountService';
import { useTeacherRequestQuery } from '../../services/teaching/TeachingService';
import { useAccount } from '../useAccount';

const DECISION_POLL_MS = 5000;

interface TeacherStanding {
  status: RequestStatus | 'none';
  request: TeacherRequest | null | undefined;
}

/** Where the account's request stands. A decision shows while the person watches. */
export const useTeacherStatus = (): TeacherStanding => {
  const { teacherStatus } = useAccount().user;
  useAccountQuery(undefined, {
    pollingInterval: teacherStatus === 'pending' ? DECISION_POLL_MS : 0,
    skipPollingIfUnfocused: true,
  });
  const { data: request } = useTeacherRequestQuery(teacherStatus, {
    refetchOnMountOrArgChange: true,
  });
  const refused = teacherStatus === 'none' && request?.reason;
  return { request, status: refused ? request.status : teacherStatus };
};
