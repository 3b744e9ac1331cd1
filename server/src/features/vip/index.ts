export const registerVip: (dependencies: object) => void = () => undefined;
