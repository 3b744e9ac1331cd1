import { useUserSync } from '../features/accounts/use-authentication';
import { useAlertEffects } from '../features/alerts/use-alert-effects';
import { useSettlementToasts } from '../features/checkout-setup/use-settlement-toasts';
import { useRelationsSync } from '../features/social/use-relations';
import { useTransactionSync } from '../features/vip/use-purchases';
import { useResumeBroadcast } from '../screens/shows/use-resume-broadcast';

/** What runs for as long as the app does. It is mounted with the tabs, which are beneath every other screen. */
export function AppEffects(): null {
  useUserSync();
  useRelationsSync();
  useAlertEffects();
  useSettlementToasts();
  useTransactionSync();
  useResumeBroadcast();
  return null;
}
