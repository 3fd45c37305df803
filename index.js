// Must load first: encryption and id generation need `crypto.getRandomValues`.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/services/native';

// Babel inlines the variable, and refuses a release build unless it is an HTTPS URL.
const apiUrl = process.env.YUBISAKI_API_URL ?? 'http://localhost:8080';
const services = createNativeServices(apiUrl.replace(/\/+$/, ''));

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
