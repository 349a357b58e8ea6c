import { AxiosError } from 'axios';
import { isNil, omitBy } from 'lodash-es';
import { flushPractice } from '../../src/store/practice/actions';
import { pullWanted } from '../../src/store/practice/practiceSlice';
import { createTestStore } from './store';

const SERVER_ERROR = Object.assign(new AxiosError('Internal Server Error'), {
  response: { status: 500, data: { error: { code: 'internal' } } },
});

/** The app's store for `member`, with a clock offset by `skewMs` and injectable network faults. */
export const openPhone = (member, { skewMs = 0 } = {}) => {
  const now = () => Date.now() + skewMs;
  const batches = [];
  const reports = [];
  let activeFault;

  const sendRequest = ({ url, data, params }) => {
    if (data) {
      return member.post(url, data);
    }
    return member.get(`${url}?${new URLSearchParams(omitBy(params, isNil))}`);
  };

  const request = async config => {
    const fault = activeFault;
    if (config.data) {
      batches.push(config.data);
    }
    if (fault === 'requestLost') {
      throw new Error(fault);
    }
    if (fault === 'serverError') {
      throw SERVER_ERROR;
    }
    if (fault === 'captivePortal') {
      return { data: '<html>Log in to use this network</html>' };
    }
    const { body } = await sendRequest(config);
    if (fault === 'replyLost') {
      throw new Error(fault);
    }
    return { data: body };
  };

  const { dispatch, getState } = createTestStore({
    device: {
      clock: { now },
      crashes: { record: error => reports.push(error.message) },
    },
    http: { request },
  });

  return {
    now,
    batches,
    reports,
    dispatch,
    select: (selector, ...args) => selector(getState(), ...args),
    /** `fault` may be `requestLost`, `replyLost`, `serverError` or `captivePortal`. */
    sync(fault) {
      activeFault = fault;
      dispatch(pullWanted());
      return dispatch(flushPractice());
    },
  };
};
