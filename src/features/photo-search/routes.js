export const photoSearchRoutes = [];
