import { AccountScreen } from './account-screen.js';

export const accountRoutes = [
  { name: 'Account', getComponent: () => AccountScreen },
];
