export const browserApple = {};
