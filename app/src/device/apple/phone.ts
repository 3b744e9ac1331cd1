export const phoneApple = {};
