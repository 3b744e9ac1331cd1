import type { AlertData } from '@lca/contract/alerts';
import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens the screen that an alert is about. */
export function useOpenAlert(): (data: AlertData) => void {
  const navigation = useNavigation();
  return (data) => {
    switch (data.type) {
      case 'breaker_live':
      case 'key_lot':
        navigation.navigate('Show', { showId: data.showId });
        break;
      case 'key_listing':
        navigation.navigate('Listing', { listingId: data.listingId });
        break;
      case 'outbid':
        if (data.showId) navigation.navigate('Show', { showId: data.showId });
        else navigation.navigate('Listing', { listingId: data.lotId });
        break;
      case 'break_hit':
      case 'order_update':
        navigation.navigate('Order', { orderId: data.orderId });
        break;
      case 'giveaway_won':
        navigation.navigate('Giveaway', { giveawayId: data.giveawayId });
        break;
      case 'trade_update':
        navigation.navigate('Trade', { tradeId: data.tradeId });
        break;
      case 'payment_declined':
        navigation.navigate('CheckoutSetup');
    }
  };
}
