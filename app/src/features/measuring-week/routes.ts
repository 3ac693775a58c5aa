export const measuringWeekRoutes = {};
