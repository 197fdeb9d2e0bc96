import { AppRegistry } from 'react-native';
import appManifest from '../../app.json';
import { App } from '../../src/App.js';
import { createEmulatorServices } from '../create-emulator-services.js';
import { createStandInServices } from '../stand-ins/create-stand-in-services.js';

export async function runApp() {
  const standInServices = await createStandInServices();
  const services = {
    ...standInServices,
    ...createEmulatorServices(standInServices.openStorage),
  };

  AppRegistry.registerComponent(appManifest.name, () => App);
  AppRegistry.runApplication(appManifest.name, {
    initialProps: { services },
    rootTag: document.getElementById('root'),
  });
}
