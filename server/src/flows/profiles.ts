export const registerProfiles: (dependencies: object) => void = () => undefined;
