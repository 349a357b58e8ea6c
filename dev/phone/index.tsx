import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { createPhoneDevice } from '../../src/native/phoneDevice';
import type { Device } from '../../src/types/device';
import { createLocalBilling } from '../device/localBilling';
import { createLocalSocial } from '../device/localSocial';

const apiUrl = process.env.API_URL || 'http://localhost:4000';

const device: Device = {
  ...createPhoneDevice(apiUrl),
  billing: createLocalBilling(apiUrl),
  social: createLocalSocial(apiUrl),
};

AppRegistry.registerComponent('Remanso', () => () => <App device={device} />);
