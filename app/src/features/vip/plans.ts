import type { VipProductId, VipSubscription } from '@lca/contract/vip';
import { formatDate, formatDayAndTime } from '../../ui/format';

export const PLAN_LABELS: Record<VipProductId, { name: string; period: string }> = {
  vip_monthly: { name: 'Monthly', period: 'month' },
  vip_yearly: { name: 'Yearly', period: 'year' },
};

export function describeSubscription({ status, expiresAt }: VipSubscription): string {
  switch (status) {
    case 'renewing':
      return `Renews on ${formatDate(expiresAt)}.`;
    case 'cancelled':
      return `Ends on ${formatDate(expiresAt)}. You keep your collection.`;
    case 'grace_period':
      return `Apple couldn't charge you. Update your payment method by ${formatDate(expiresAt)} to keep VIP.`;
    case 'provisional':
      return `We're still confirming your purchase with Apple. Meanwhile you have VIP until ${formatDayAndTime(expiresAt)}.`;
  }
}
