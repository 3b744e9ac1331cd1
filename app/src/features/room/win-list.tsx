import { formatCents, formatExactCents } from '@lca/contract/money';
import type { BuyerState, Win } from '@lca/contract/show-buying';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { formatCount } from '../../ui/format';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Thumbnail } from '../../ui/photo';
import { Text } from '../../ui/text';

export function WinsTotal({
  state: { wins, totalCents, nextShippingCents },
}: {
  state: BuyerState;
}): ReactNode {
  const shipping = nextShippingCents === 0 ? 'free' : `for ${formatCents(nextShippingCents)}`;
  return (
    <Column>
      <Text variant="display" isNumeric>
        {formatExactCents(totalCents)}
      </Text>
      <Text color="muted">
        {wins.length === 0
          ? `No wins in this show yet. Your first ships ${shipping}.`
          : `${formatCount(wins.length, 'win')}, with shipping and tax. The next ships ${shipping}.`}
      </Text>
    </Column>
  );
}

function describePrice({ itemCents, shippingCents, taxCents, totalCents }: Win): string {
  if (totalCents === 0) return 'Giveaway prize';
  return `${formatCents(itemCents)} + ${formatCents(shippingCents)} shipping + ${formatCents(taxCents)} tax`;
}

export function WinList({ wins }: { wins: Win[] }): ReactNode {
  const navigation = useNavigation();
  return (
    <Column>
      {wins.map((win) => (
        <ListRow
          key={win.id}
          leading={<Thumbnail url={win.photoUrl} name={win.title} />}
          title={win.title}
          subtitle={describePrice(win)}
          value={
            <Text variant="label" isNumeric>
              {formatExactCents(win.totalCents)}
            </Text>
          }
          onPress={() => navigation.dispatch(StackActions.replace('Order', { orderId: win.id }))}
        />
      ))}
    </Column>
  );
}
