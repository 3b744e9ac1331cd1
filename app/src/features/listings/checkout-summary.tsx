import type { CheckoutSetup } from '@lca/contract/checkout-setup';
import { formatExactCents } from '@lca/contract/money';
import type { PriceBreakdown } from '@lca/contract/pricing';
import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';

function AmountLine({
  label,
  cents,
  isTotal,
}: {
  label: string;
  cents: number;
  isTotal?: boolean;
}): ReactNode {
  const variant = isTotal ? 'heading' : 'body';
  return (
    <Row gap={8}>
      <Text grow variant={variant} color={isTotal ? 'text' : 'muted'}>
        {label}
      </Text>
      <Text variant={variant} isNumeric>
        {formatExactCents(cents)}
      </Text>
    </Row>
  );
}

export function PriceSummary({
  price,
  isMaximum,
}: {
  price: PriceBreakdown;
  isMaximum?: boolean;
}): ReactNode {
  return (
    <Column gap={4}>
      <AmountLine label={isMaximum ? 'Maximum bid' : 'Price'} cents={price.itemCents} />
      <AmountLine label="Shipping" cents={price.shippingCents} />
      <AmountLine label="Tax" cents={price.taxCents} />
      <AmountLine isTotal label={isMaximum ? 'Total, at most' : 'Total'} cents={price.totalCents} />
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
