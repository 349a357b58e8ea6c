import { configureStore } from '@reduxjs/toolkit';
import { api } from '../../src/services/api';
import { flushPractice } from '../../src/store/practice/actions';
import { pullWanted } from '../../src/store/practice/practiceSlice';
import { rootReducer } from '../../src/store/rootReducer';

/** The app's store for one account, with a clock of its own and a network that fails on request. */
export const openPhone = (member, { skewMs = 0 } = {}) => {
  const now = () => Date.now() + skewMs;
  const batches = [];
  const reports = [];
  let fault;

  const request = async ({ url, data, params }) => {
    const mishap = fault;
    if (data) {
      batches.push(data);
    }
    if (mishap !== 'requestLost') {
      const { body } = await (data
        ? member.post(url, data)
        : member.get(
            params.cursor === null ? url : `${url}?cursor=${params.cursor}`,
          ));
      if (mishap !== 'replyLost') {
        return { data: body };
      }
    }
    throw new Error(mishap);
  };

  const device = {
    clock: { now },
    crashes: { record: error => reports.push(error.message) },
  };
  const { dispatch, getState } = configureStore({
    reducer: rootReducer,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: { device, http: { request } } },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });

  return {
    now,
    batches,
    reports,
    dispatch,
    select: (selector, ...args) => selector(getState(), ...args),
    /** `network` may be `requestLost` or `replyLost`. */
    sync(network) {
      fault = network;
      dispatch(pullWanted());
      return dispatch(flushPractice());
    },
  };
};
