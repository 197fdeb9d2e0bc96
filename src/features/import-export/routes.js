import { ExportScreen } from './export-screen.js';
import { ImportScreen } from './import-screen.js';

export const importExportRoutes = [
  { name: 'Import', getComponent: () => ImportScreen },
  { name: 'Export', getComponent: () => ExportScreen },
];
