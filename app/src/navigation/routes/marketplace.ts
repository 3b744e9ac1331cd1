export const marketplaceRoutes = {};
