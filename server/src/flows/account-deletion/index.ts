export const registerAccountDeletion: (dependencies: object) => void = () => undefined;
