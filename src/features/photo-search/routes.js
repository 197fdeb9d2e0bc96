import { PhotoSearchScreen } from './photo-search-screen.js';

export const photoSearchRoutes = [
  { name: 'PhotoSearch', getComponent: () => PhotoSearchScreen },
];
