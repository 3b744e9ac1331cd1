import { PaywallScreen } from '../../screens/vip/paywall-screen';

export const vipRoutes = {
  Paywall: { screen: PaywallScreen, linking: 'vip', options: { title: 'VIP' } },
};
