export const itemRoutes = [];
