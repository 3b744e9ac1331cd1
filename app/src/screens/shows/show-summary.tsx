import { formatCents } from '@lca/contract/money';
import type { ShowTotals } from '@lca/contract/show-results';
import { CommonActions, useNavigation } from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import Package from 'lucide-react-native/icons/package';
import Repeat from 'lucide-react-native/icons/repeat';
import Truck from 'lucide-react-native/icons/truck';
import { useState, type ReactNode } from 'react';
import { EndedShowBreaks } from '../../features/breaks/show-breaks';
import { LotList } from '../../features/room/lot-list';
import { useRoomShow } from '../../features/room/room-store';
import { SoldList } from '../../features/shows/sold-list';
import { useShowTotals } from '../../features/shows/use-show-totals';
import { FigureRow } from '../../ui/amount-row';
import { Button, IconButton } from '../../ui/button';
import { formatCount, formatDate } from '../../ui/format';
import { Column, Panel } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { QueryView, Skeleton } from '../../ui/states';
import { Heading, Text } from '../../ui/text';

function Totals({ totals }: { totals: ShowTotals }): ReactNode {
  const { id: showId, scheduledAt } = useRoomShow();
  const navigation = useNavigation();
  const { shippableParcelCount, unsoldLotCount } = totals;
  const heldParcelCount = totals.unshippedParcelCount - shippableParcelCount;
  const openParcels = (): void => navigation.dispatch(CommonActions.navigate('ToShip', { showId }));
  const figures = {
    'Shipping collected': formatCents(totals.shippingCents),
    'Tax collected': formatCents(totals.taxCents),
    Refunds: formatCents(totals.refundedCents),
    'Failed payments': String(totals.failedPaymentCount),
  };
  return (
    <Column gap={12}>
      <Column>
        <Text variant="caption" color="muted">{`Show ended · ${formatDate(scheduledAt)}`}</Text>
        <Text variant="display" isNumeric>
          {formatCents(totals.itemCents)}
        </Text>
        <Text color="muted">{`${totals.soldCount} sold to ${formatCount(totals.buyerCount, 'buyer')}`}</Text>
      </Column>
      <Panel gap={8}>
        {Object.entries(figures).map(([label, value]) => (
          <FigureRow key={label} label={label} value={value} />
        ))}
      </Panel>
      {shippableParcelCount > 0 && (
        <Button
          icon={Truck}
          label={`Ship ${formatCount(shippableParcelCount, 'parcel')}`}
          onPress={openParcels}
        />
      )}
      {heldParcelCount > 0 && (
        <ListRow
          icon={Package}
          title={`${formatCount(heldParcelCount, 'parcel')} can't ship yet`}
          subtitle="Waiting for a break to be opened, or for an address."
          onPress={openParcels}
        />
      )}
      {unsoldLotCount > 0 && (
        <Button
          variant="secondary"
          icon={Repeat}
          label={`Carry ${formatCount(unsoldLotCount, 'unsold lot')}`}
          onPress={() => navigation.navigate('GoLive', { carryFromShowId: showId })}
        />
      )}
    </Column>
  );
}

/** What the host sees at the URL of a show that has ended. */
export function ShowSummary(): ReactNode {
  const { id, title } = useRoomShow();
  const navigation = useNavigation();
  const query = useShowTotals(id);
  const [areLotsOpen, setAreLotsOpen] = useState(false);
  const header = (
    <Column gap={20}>
      <QueryView query={query} skeleton={<Skeleton height={230} />}>
        {(totals) => <Totals totals={totals} />}
      </QueryView>
      <EndedShowBreaks showId={id} />
      <Heading>Sold</Heading>
    </Column>
  );
  return (
    <Screen
      holdsList
      title={title}
      actions={<IconButton icon={List} label="Lots" onPress={() => setAreLotsOpen(true)} />}
    >
      <SoldList
        showId={id}
        header={header}
        getSaleAction={({ id: orderId, status }) =>
          status === 'paid' || status === 'refunded'
            ? { onPress: () => navigation.navigate('Order', { orderId }) }
            : null
        }
      />
      {areLotsOpen && (
        <Sheet holdsList title="Lots" onClose={() => setAreLotsOpen(false)}>
          <LotList />
        </Sheet>
      )}
    </Screen>
  );
}
