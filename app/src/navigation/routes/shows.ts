import { BreakScreen } from '../../screens/breaks/break-screen';
import { NewBreakScreen } from '../../screens/breaks/new-break-screen';
import { SpotCheckoutScreen } from '../../screens/breaks/spot-checkout-screen';
import { GiveawayScreen } from '../../screens/shows/giveaway-screen';
import { GoLiveScreen } from '../../screens/shows/go-live-screen';
import { PastShowsScreen } from '../../screens/shows/past-shows-screen';
import { ShowScreen } from '../../screens/shows/show-screen';
import { createSheetOptions } from '../sheet-options';

export const showRoutes = {
  GoLive: { screen: GoLiveScreen, linking: 'go-live', options: { title: 'Go live' } },
  Show: { screen: ShowScreen, linking: 'shows/:showId', options: { title: 'Live room' } },
  PastShows: { screen: PastShowsScreen, linking: 'past-shows', options: { title: 'Past shows' } },
  NewBreak: {
    screen: NewBreakScreen,
    linking: 'shows/:showId/new-break',
    options: createSheetOptions('New break'),
  },
  Break: { screen: BreakScreen, linking: 'breaks/:breakId', options: createSheetOptions('Break') },
  SpotCheckout: {
    screen: SpotCheckoutScreen,
    linking: 'breaks/:breakId/spots/:spotId',
    options: createSheetOptions('Buy a spot'),
  },
  Giveaway: {
    screen: GiveawayScreen,
    linking: 'giveaways/:giveawayId',
    options: createSheetOptions('Giveaway'),
  },
};
