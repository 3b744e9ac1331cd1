import type { ReactNode } from 'react';
import { VipBenefits } from '../../features/vip/vip-benefits';
import { Screen } from '../../ui/screen';

export function PaywallScreen(): ReactNode {
  return (
    <Screen title="VIP">
      <VipBenefits />
    </Screen>
  );
}
