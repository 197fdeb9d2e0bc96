import { DrawerLinkScreen } from './drawer-link-screen.js';
import { ScannerScreen } from './scanner-screen.js';

export const scannerRoutes = [
  { name: 'Scanner', getComponent: () => ScannerScreen },
  { name: 'DrawerLink', getComponent: () => DrawerLinkScreen },
];
