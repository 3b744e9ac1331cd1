export { assertVip, isVip } from './gate';
export const registerVip: (dependencies: object) => void = () => undefined;
