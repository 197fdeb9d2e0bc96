export const organizerRoutes = [];
