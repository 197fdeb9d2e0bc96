export const restockRoutes = [];
