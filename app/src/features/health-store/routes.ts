export const healthStoreRoutes = {};
