import { DrawerScreen } from './drawer-screen.js';
import { UnsortedScreen } from './unsorted-screen.js';

export const drawerRoutes = [
  { name: 'Drawer', getComponent: () => DrawerScreen },
  { name: 'Unsorted', getComponent: () => UnsortedScreen },
];
