import type { CheckoutSetup } from '@lca/contract/checkout-setup';
import type { PriceBreakdown } from '@lca/contract/pricing';
import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { AmountRow } from '../../ui/amount-row';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';

/** The lines above the total. */
export function PriceLines({ price, itemLabel }: { price: PriceBreakdown; itemLabel: string }): ReactNode {
  return (
    <Column gap={4}>
      <AmountRow label={itemLabel} cents={price.itemCents} />
      <AmountRow label="Shipping" cents={price.shippingCents} />
      <AmountRow label="Tax" cents={price.taxCents} />
    </Column>
  );
}

export function AddressAndCardRows({
  setup: { address, paymentMethod },
}: {
  setup: CheckoutSetup;
}): ReactNode {
  const navigation = useNavigation();
  const openSetup = (): void => navigation.navigate('CheckoutSetup');
  return (
    <Column>
      {address && (
        <ListRow
          icon={MapPin}
          title={`Ship to ${address.name}`}
          subtitle={`${address.line1}, ${address.city} ${address.postal}`}
          onPress={openSetup}
        />
      )}
      {paymentMethod && (
        <ListRow
          icon={CreditCard}
          title={`${paymentMethod.brand} ending in ${paymentMethod.last4}`}
          onPress={openSetup}
        />
      )}
    </Column>
  );
}
