// @ts-check
import { AppRegistry } from 'react-native';
import { App } from './App';
import { createPhoneDevice } from './src/native/phoneDevice';

// Babel inlines API_URL, and metro.config.js rejects a release bundle without it.
const device = createPhoneDevice(/** @type {string} */ (process.env.API_URL));

AppRegistry.registerComponent('Remanso', () => () => <App device={device} />);
