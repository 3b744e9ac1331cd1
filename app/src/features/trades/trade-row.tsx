import { getItemIdentity } from '@lca/contract/collection';
import { canApplyTradeAction, summarizeItems, type Trade } from '@lca/contract/trades';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge';
import { formatDate } from '../../ui/format';
import { ListRow } from '../../ui/list-row';
import { Thumbnail } from '../../ui/photo';
import { getTradeSides, STATUS_BADGES } from './trade-view';

export function TradeRow({ trade }: { trade: Trade }): ReactNode {
  const navigation = useNavigation();
  const { incomingItems, outgoingItems } = getTradeSides(trade);
  const [firstItem] = incomingItems;
  const direction = trade.viewer === 'sender' ? 'To' : 'From';
  return (
    <ListRow
      leading={
        firstItem && (
          <Thumbnail url={firstItem.card?.imageUrl ?? null} name={getItemIdentity(firstItem).name} />
        )
      }
      overline={canApplyTradeAction(trade, 'accept') ? 'Needs your answer' : undefined}
      title={summarizeItems(incomingItems)}
      subtitle={`For your ${summarizeItems(outgoingItems)}\n${direction} ${trade.partner.handle} · ${formatDate(trade.createdAt)}`}
      value={<Badge {...STATUS_BADGES[trade.status]} />}
      onPress={() => navigation.navigate('Trade', { tradeId: trade.id })}
    />
  );
}
