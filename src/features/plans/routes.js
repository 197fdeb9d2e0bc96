import { PlansScreen } from './plans-screen.js';

export const planRoutes = [{ name: 'Plans', getComponent: () => PlansScreen }];
