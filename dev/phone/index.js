import { AppRegistry, NativeModules } from 'react-native';
import appManifest from '../../app.json';
import { App } from '../../src/App.js';
import { createDeviceServices } from '../../src/services/create-device-services.js';
import { createEmulatorServices } from '../create-emulator-services.js';
import { createFakeBilling } from '../stand-ins/fake-billing.js';

// The emulators run on the computer from which Metro served this bundle.
const { hostname } = new URL(NativeModules.SourceCode.getConstants().scriptURL);
const deviceServices = createDeviceServices({ linkHost: 'drawerdex.test' });
const { openStorage } = deviceServices;
const services = {
  ...deviceServices,
  ...createEmulatorServices(openStorage, hostname),
  // The emulated functions verify only the receipts of the test store.
  billing: createFakeBilling({ storage: openStorage('test-store') }),
};

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appManifest.name, () => Root);
