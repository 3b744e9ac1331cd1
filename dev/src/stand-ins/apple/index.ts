import type { AppleServices } from '@lca/server/outside/apple/index';
import type { StandInContext } from '../context';

export interface AppleStandIn {
  services: AppleServices;
}
export const createAppleStandIn: (context: StandInContext) => Promise<AppleStandIn> = () =>
  Promise.resolve({ services: {} });
