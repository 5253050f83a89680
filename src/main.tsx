import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { App } from './App';
import { deviceClipboard } from './services/deviceClipboard';
import { DeviceDateTimePicker } from './services/DeviceDateTimePicker';
import { createRepositories, DATABASE_NAME } from './services/storage/createRepositories';
import type { Services } from './services/types';

const services: Services = {
  ...createRepositories(createAsyncStorage(DATABASE_NAME)),
  clipboard: deviceClipboard,
  DateTimePicker: DeviceDateTimePicker,
};

export function DeviceApp() {
  return <App services={services} />;
}
