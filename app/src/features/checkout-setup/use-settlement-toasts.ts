import { checkoutSetupEndpoints } from '@lca/contract/checkout-setup';
import { formatCents } from '@lca/contract/money';
import type { SettlementEvent } from '@lca/contract/settlement';
import { useNavigation } from '@react-navigation/native';
import { invalidateEndpoints } from '../../api/queries';
import { useRuntime } from '../../api/runtime';
import { useUserChannel } from '../../api/use-channel';
import { showToast } from '../../ui/toast';

/** Announces the charge for a winning bid, on whichever screen the bidder is. */
export function useSettlementToasts(): void {
  const { device, queryClient } = useRuntime();
  const navigation = useNavigation();
  useUserChannel<SettlementEvent>({
    auction_won({ title, totalCents }) {
      device.playHaptic('success');
      showToast({
        title: `You won ${title}`,
        detail: `${formatCents(totalCents)} charged, with shipping and tax.`,
        color: 'green',
      });
    },
    win_passed_over({ title, reason }) {
      showToast({ title: `You weren't charged for ${title}`, detail: reason });
    },
    payment_declined({ title, reason }) {
      device.playHaptic('warning');
      void invalidateEndpoints(queryClient, [checkoutSetupEndpoints.getCheckoutSetup]);
      const action = { label: 'Fix card', onPress: () => navigation.navigate('CheckoutSetup') };
      showToast({ title: `Payment failed for ${title}`, detail: reason, color: 'red', action });
    },
  });
}
