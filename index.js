// Hermes lacks crypto.getRandomValues, a validating URL and Intl.PluralRules. These load first.
import 'react-native-get-random-values';
import 'react-native-url-polyfill/auto';
import 'intl-pluralrules';

import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/services/native/nativeServices';

const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
