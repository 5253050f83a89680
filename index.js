import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { DeviceApp } from './src/main';

AppRegistry.registerComponent(appName, () => DeviceApp);
