export const drawerRoutes = [];
