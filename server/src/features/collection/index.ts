export const registerCollection: (dependencies: object) => void = () => undefined;
