import { HomeScreen } from './home-screen.js';

export const homeRoutes = [{ name: 'Home', getComponent: () => HomeScreen }];
