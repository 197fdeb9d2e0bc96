import { RestockScreen } from './restock-screen.js';

export const restockRoutes = [
  { name: 'Restock', getComponent: () => RestockScreen },
];
