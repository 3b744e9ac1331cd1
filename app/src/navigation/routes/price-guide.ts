import { CardScreen } from '../../screens/price-guide/card-screen';
import { PriceGuideScreen } from '../../screens/price-guide/price-guide-screen';

export const priceGuideRoutes = {
  PriceGuide: { screen: PriceGuideScreen, linking: 'price-guide', options: { title: 'Price guide' } },
  Card: { screen: CardScreen, linking: 'cards/:cardId', options: { title: 'Card' } },
};
