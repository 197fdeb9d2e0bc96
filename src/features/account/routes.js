import { AccountScreen } from './account-screen.js';
import { CreditsScreen } from './credits-screen.js';

export const accountRoutes = [
  { name: 'Account', getComponent: () => AccountScreen },
  { name: 'Credits', getComponent: () => CreditsScreen },
];
