// Polyfills for Hermes: uuid needs crypto.getRandomValues, and i18next needs Intl.PluralRules.
import 'react-native-get-random-values';
import 'intl-pluralrules';

import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import {createNativeServices} from './app/native/nativeServices';

const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
