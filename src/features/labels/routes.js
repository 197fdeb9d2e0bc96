import { LabelsScreen } from './labels-screen.js';

export const labelRoutes = [
  { name: 'Labels', getComponent: () => LabelsScreen },
];
