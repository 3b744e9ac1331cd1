import { formatAddressLines } from '@lca/contract/checkout-setup';
import type { TradeDetail } from '@lca/contract/trades';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useUser } from '../../api/runtime';
import { TradeActions } from '../../features/trades/trade-actions';
import { TradeSide } from '../../features/trades/trade-side';
import { describeTradeStatus, getTradeSides, STATUS_BADGES } from '../../features/trades/trade-view';
import { TraderRow } from '../../features/trades/trader-row';
import { useTrade } from '../../features/trades/use-trades';
import { Badge } from '../../ui/badge';
import { CopyableText } from '../../ui/copyable-text';
import { Panel, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { QueryView, SignInPrompt } from '../../ui/states';
import { Text } from '../../ui/text';
import { OwnAddressPanel } from './own-address-panel';

function PartnerAddress({ trade: { partner, partnerAddress } }: { trade: TradeDetail }): ReactNode {
  return (
    <Panel>
      {partnerAddress ? (
        <CopyableText label="Their address" text={formatAddressLines(partnerAddress).join('\n')} />
      ) : (
        <Text color="muted">{`${partner.handle} has removed their address. Wait for a new one before you ship.`}</Text>
      )}
    </Panel>
  );
}

function TradeContent({ trade }: { trade: TradeDetail }): ReactNode {
  const { status, message, viewer, partner } = trade;
  const { incomingItems, outgoingItems } = getTradeSides(trade);
  return (
    <>
      <TraderRow user={partner} />
      <Row role="status" gap={12}>
        <Badge {...STATUS_BADGES[status]} />
        <Text grow>{describeTradeStatus(trade)}</Text>
      </Row>
      {status === 'accepted' && <PartnerAddress trade={trade} />}
      <TradeSide title="You get" items={incomingItems} />
      <TradeSide title="You give" items={outgoingItems} />
      {message ? (
        <Panel gap={2}>
          <Text variant="captionStrong" color="muted">
            {viewer === 'sender' ? 'Your message' : 'Their message'}
          </Text>
          <Text selectable>{message}</Text>
        </Panel>
      ) : null}
      {(status === 'pending' || status === 'accepted') && <OwnAddressPanel />}
    </>
  );
}

export function TradeScreen({ route }: StaticScreenProps<{ tradeId: string }>): ReactNode {
  const user = useUser();
  const query = useTrade(route.params.tradeId);
  return (
    <Screen title="Trade" footer={query.data && <TradeActions trade={query.data} />}>
      {user ? (
        <QueryView query={query}>{(trade) => <TradeContent trade={trade} />}</QueryView>
      ) : (
        <SignInPrompt title="Sign in to see this trade." />
      )}
    </Screen>
  );
}
