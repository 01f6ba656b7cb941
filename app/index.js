import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name, serverUrl } from './app.json';
import { createPhoneServices } from './src/adapters/createPhoneServices';
import { App } from './src/App';

const services = createPhoneServices(serverUrl);

AppRegistry.registerComponent(name, () => () => createElement(App, { services }));
