import { ProposeTradeScreen } from '../../screens/trades/propose-trade-screen';
import { SharedCollectionScreen } from '../../screens/trades/shared-collection-screen';
import { TradeScreen } from '../../screens/trades/trade-screen';
import { TradesScreen } from '../../screens/trades/trades-screen';

export const tradeRoutes = {
  SharedCollection: {
    screen: SharedCollectionScreen,
    linking: 'shared/:slug',
    options: { title: 'Shared collection' },
  },
  ProposeTrade: {
    screen: ProposeTradeScreen,
    linking: 'shared/:slug/trade',
    options: { title: 'Propose trade' },
  },
  Trades: { screen: TradesScreen, linking: 'trades', options: { title: 'Trades' } },
  Trade: { screen: TradeScreen, linking: 'trades/:tradeId', options: { title: 'Trade' } },
};
