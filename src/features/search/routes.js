import { SearchScreen } from './search-screen.js';

export const searchRoutes = [
  { name: 'Search', getComponent: () => SearchScreen },
];
