import type { AccountEvent } from '@lca/contract/accounts';
import { vipEndpoints } from '@lca/contract/vip';
import { useNavigation } from '@react-navigation/native';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { useRuntime } from '../../api/runtime';
import { useUserChannel } from '../../api/use-channel';
import { LegalLinksRow } from '../../features/vip/legal-links-row';
import { PurchaseForm, PurchaseFormSkeleton } from '../../features/vip/purchase-form';
import { SubscriptionPanel } from '../../features/vip/subscription-panel';
import { VipBanner } from '../../features/vip/vip-banner';
import { VipBenefits } from '../../features/vip/vip-benefits';
import { Column } from '../../ui/layout';
import { Screen, useGoBack } from '../../ui/screen';
import { EmptyState, QueryView } from '../../ui/states';

function VipOffer({ isOnSale }: { isOnSale: boolean }): ReactNode {
  const { store } = useRuntime().device.apple;
  const navigation = useNavigation();
  const goBack = useGoBack();

  /** The user may have left the paywall while the purchase was in progress. */
  function closePaywall(): void {
    if (navigation.isFocused()) goBack();
  }

  if (!isOnSale) return <EmptyState icon={Smartphone} title="VIP isn't on sale right now." />;
  if (!store) {
    return (
      <EmptyState
        icon={Smartphone}
        title="Subscribe in the iPhone app"
        message="VIP is sold through the App Store. Once you subscribe, it works here too."
      />
    );
  }
  return <PurchaseForm store={store} onActivated={closePaywall} />;
}

export function PaywallScreen(): ReactNode {
  const status = useApiQuery(vipEndpoints.getVipStatus, {});
  const refetchStatus = (): void => void status.refetch();
  useUserChannel<AccountEvent>({ subscribed: refetchStatus, account_updated: refetchStatus });

  return (
    <Screen title="VIP">
      <VipBanner title={status.data?.subscription ? "You're a VIP" : 'Know more. Trade more.'} />
      <VipBenefits />
      <QueryView query={status} skeleton={<PurchaseFormSkeleton />}>
        {({ subscription, legalLinks }) => (
          <Column gap={4}>
            {subscription ? (
              <SubscriptionPanel subscription={subscription} />
            ) : (
              <VipOffer isOnSale={legalLinks !== null} />
            )}
            {legalLinks && <LegalLinksRow {...legalLinks} />}
          </Column>
        )}
      </QueryView>
    </Screen>
  );
}
