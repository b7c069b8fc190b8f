import './src/native/polyfills';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { Root } from './src/native/Root';

AppRegistry.registerComponent(appName, () => Root);
