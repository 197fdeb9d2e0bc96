export const labelRoutes = [];
