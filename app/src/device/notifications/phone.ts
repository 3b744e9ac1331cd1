export const phoneNotifications = {};
