export const progressRoutes = {};
