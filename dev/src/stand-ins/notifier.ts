import type { Notifier } from '@lca/server/outside/notifier';
import type { StandInContext } from './context';

export type FakeNotifier = Notifier;
export const createFakeNotifier: (context: StandInContext) => Promise<FakeNotifier> = () =>
  Promise.resolve({ send: () => Promise.resolve([]) });
