import { AppRegistry } from 'react-native';
import appManifest from './app.json';
import releaseConfig from './release-config.json';
import { App } from './src/App.js';
import { createDeviceServices } from './src/services/create-device-services.js';
import {
  createFirebaseClients,
  createFirebaseServices,
} from './src/services/firebase/create-firebase-services.js';
import { createTokenPersistence } from './src/services/firebase/token-persistence.js';
import { parseReleaseConfig } from './src/services/release-config.js';

const { firebaseConfig, functionsUrl, linkHost } =
  parseReleaseConfig(releaseConfig);
const deviceServices = createDeviceServices({ linkHost });
const firebaseClients = createFirebaseClients({
  firebaseConfig,
  persistence: createTokenPersistence(deviceServices.openStorage('tokens')),
});
const services = {
  ...deviceServices,
  ...createFirebaseServices(firebaseClients, functionsUrl),
};

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appManifest.name, () => Root);
