export const browserNotifications = {};
