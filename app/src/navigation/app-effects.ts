import { useUserSync } from '../features/accounts/use-authentication';
import { useSettlementToasts } from '../features/checkout-setup/use-settlement-toasts';
import { useResumeBroadcast } from '../screens/shows/use-resume-broadcast';

/** What runs for as long as the app does. It is mounted with the tabs, which are beneath every other screen. */
export function AppEffects(): null {
  useUserSync();
  useSettlementToasts();
  useResumeBroadcast();
  return null;
}
