export const priceGuideRoutes = {};
