import { RefusedChangesScreen } from './refused-changes-screen.js';

export const syncStatusRoutes = [
  { name: 'RefusedChanges', getComponent: () => RefusedChangesScreen },
];
