import { LayoutEditorScreen } from './layout-editor-screen.js';
import { TemplatesScreen } from './templates-screen.js';

export const layoutRoutes = [
  { name: 'Templates', getComponent: () => TemplatesScreen },
  {
    name: 'LayoutEditor',
    getComponent: () => LayoutEditorScreen,
    // Swipe-back would take over a selection drag that starts in the first column.
    options: { gestureEnabled: false },
  },
];
