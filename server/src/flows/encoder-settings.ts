export const registerEncoderSettings: (dependencies: object) => void = () => undefined;
