import { accountRoutes } from '../features/account/routes.js';
import { authRoutes } from '../features/auth/routes.js';
import { drawerRoutes } from '../features/drawer/routes.js';
import { homeRoutes } from '../features/home/routes.js';
import { importExportRoutes } from '../features/import-export/routes.js';
import { itemRoutes } from '../features/items/routes.js';
import { labelRoutes } from '../features/labels/routes.js';
import { layoutRoutes } from '../features/layouts/routes.js';
import { organizerRoutes } from '../features/organizer/routes.js';
import { photoSearchRoutes } from '../features/photo-search/routes.js';
import { planRoutes } from '../features/plans/routes.js';
import { restockRoutes } from '../features/restock/routes.js';
import { scannerRoutes } from '../features/scanner/routes.js';
import { searchRoutes } from '../features/search/routes.js';
import { sharingRoutes } from '../features/sharing/routes.js';
import { syncStatusRoutes } from '../features/sync-status/routes.js';

export const signedInRoutes = [
  ...homeRoutes,
  ...accountRoutes,
  ...authRoutes,
  ...drawerRoutes,
  ...importExportRoutes,
  ...itemRoutes,
  ...labelRoutes,
  ...layoutRoutes,
  ...organizerRoutes,
  ...photoSearchRoutes,
  ...planRoutes,
  ...restockRoutes,
  ...scannerRoutes,
  ...searchRoutes,
  ...sharingRoutes,
  ...syncStatusRoutes,
];
