import { alertEndpoints, type Alert, type AlertData } from '@lca/contract/alerts';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Gavel from 'lucide-react-native/icons/gavel';
import Gift from 'lucide-react-native/icons/gift';
import Package from 'lucide-react-native/icons/package';
import Radio from 'lucide-react-native/icons/radio';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Tag from 'lucide-react-native/icons/tag';
import { useEffect, type ReactNode } from 'react';
import { useApiMutation, useApiPages } from '../../api/queries';
import { Badge } from '../../ui/badge';
import { formatDayAndTime } from '../../ui/format';
import { ListRow } from '../../ui/list-row';
import { PagedList } from '../../ui/paged-list';
import { EmptyState } from '../../ui/states';
import { PermissionNotice } from './permission-notice';
import { useOpenAlert } from './use-open-alert';

const ICONS: Record<AlertData['type'], LucideIcon> = {
  breaker_live: Radio,
  key_listing: Tag,
  key_lot: CalendarClock,
  outbid: Gavel,
  giveaway_won: Gift,
  order_update: Package,
  payment_declined: CreditCard,
  break_hit: Sparkles,
  trade_update: ArrowLeftRight,
};

function AlertRow({ alert }: { alert: Alert }): ReactNode {
  const openAlert = useOpenAlert();
  return (
    <ListRow
      icon={ICONS[alert.data.type]}
      title={alert.title}
      subtitle={`${alert.body}\n${formatDayAndTime(alert.createdAt)}`}
      value={alert.isRead ? undefined : <Badge label="New" color="gold" />}
      onPress={() => openAlert(alert.data)}
    />
  );
}

/** Marks the alerts as read while the list is in front. */
function useMarkAlertsRead(alerts: Alert[] | undefined): void {
  const isFocused = useIsFocused();
  const newestUnreadId = alerts?.find((alert) => !alert.isRead)?.id;
  const { mutate } = useApiMutation(alertEndpoints.markAlertsRead, {
    invalidates: [alertEndpoints.getUnreadCount],
  });
  useEffect(() => {
    if (isFocused && newestUnreadId) mutate({ params: { id: newestUnreadId } });
  }, [isFocused, newestUnreadId, mutate]);
}

export function AlertList(): ReactNode {
  const navigation = useNavigation();
  const query = useApiPages(alertEndpoints.listAlerts, { query: {} });
  useMarkAlertsRead(query.data);
  return (
    <PagedList
      query={query}
      renderItem={(alert) => <AlertRow alert={alert} />}
      estimatedItemSize={77}
      header={<PermissionNotice />}
      empty={
        <EmptyState
          icon={Bell}
          title="No alerts yet"
          message="Follow breakers to hear when they go live, or add an alert for a card you're hunting."
          action={{ label: 'Set up alerts', onPress: () => navigation.navigate('AlertSettings') }}
        />
      }
    />
  );
}
