import { MyWinsScreen } from '../../screens/show-buying/my-wins-screen';
import { ShopScreen } from '../../screens/show-buying/shop-screen';
import { createSheetOptions } from '../sheet-options';

export const showBuyingRoutes = {
  MyWins: { screen: MyWinsScreen, linking: 'shows/:showId/my-wins', options: createSheetOptions('My wins') },
  Shop: { screen: ShopScreen, linking: 'shops/:sellerId', options: createSheetOptions('Shop') },
};
