export const registerGiveaways: (dependencies: object) => void = () => undefined;
