export const layoutRoutes = [];
