import { render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../App';
import { storage } from '../../src/store/storage';
import { startCatalogStandIn } from './catalogStandIn';
import { createTestDevice } from './testDevice';

let standIn;
afterEach(() => standIn?.close());

/** Renders the whole app, signed in and opened by a deep link, on the catalog stand-in. */
export const renderApp = async (path, { device, ...options } = {}) => {
  // Responses arrive over real HTTP at any time, so they cannot be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  standIn = await startCatalogStandIn(options);
  await storage.setItem('signedIn', standIn.account.user.id);
  Linking.getInitialURL.mockResolvedValue(`remanso:/${path}`);
  render(<App device={createTestDevice({ apiUrl: standIn.url, ...device })} />);
  return standIn;
};
