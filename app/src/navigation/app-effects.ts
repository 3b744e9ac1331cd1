import { useUserSync } from '../features/accounts/use-authentication';
import { useSettlementToasts } from '../features/checkout-setup/use-settlement-toasts';
import { useRelationsSync } from '../features/social/use-relations';
import { useResumeBroadcast } from '../screens/shows/use-resume-broadcast';

/** What runs for as long as the app does. It is mounted with the tabs, which are beneath every other screen. */
export function AppEffects(): null {
  useUserSync();
  useRelationsSync();
  useSettlementToasts();
  useResumeBroadcast();
  return null;
}
