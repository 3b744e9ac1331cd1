export const registerPriceGuide: (dependencies: object) => void = () => undefined;
