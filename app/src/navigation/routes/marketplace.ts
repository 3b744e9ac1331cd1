import { MyBidsScreen, WatchListScreen } from '../../screens/marketplace/buying-screens';
import { CheckoutScreen } from '../../screens/marketplace/checkout-screen';
import { CreateListingScreen } from '../../screens/marketplace/create-listing-screen';
import { EditListingScreen } from '../../screens/marketplace/edit-listing-screen';
import { ListingScreen } from '../../screens/marketplace/listing-screen';
import { MyListingsScreen } from '../../screens/marketplace/my-listings-screen';
import { createSheetOptions } from '../sheet-options';

export const marketplaceRoutes = {
  Listing: { screen: ListingScreen, linking: 'listings/:listingId', options: { title: 'Listing' } },
  Checkout: {
    screen: CheckoutScreen,
    linking: 'listings/:listingId/checkout',
    options: createSheetOptions('Checkout'),
  },
  EditListing: {
    screen: EditListingScreen,
    linking: 'listings/:listingId/edit',
    options: { title: 'Edit listing' },
  },
  CreateListing: { screen: CreateListingScreen, linking: 'list-item', options: { title: 'List an item' } },
  MyListings: { screen: MyListingsScreen, linking: 'my-listings', options: { title: 'My listings' } },
  WatchList: { screen: WatchListScreen, linking: 'watch-list', options: { title: 'Watch list' } },
  MyBids: { screen: MyBidsScreen, linking: 'my-bids', options: { title: 'My bids' } },
};
