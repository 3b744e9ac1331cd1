import { alertDataSchema, alertEndpoints, type AlertEvent } from '@lca/contract/alerts';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { invalidateEndpoints } from '../../api/queries';
import { useRuntime } from '../../api/runtime';
import { useUserChannel } from '../../api/use-channel';
import { useOpenAlert } from './use-open-alert';

function useInboxSync(): void {
  const { queryClient } = useRuntime();
  const { getUnreadCount, listAlerts } = alertEndpoints;
  const refetchInbox = (): void => void invalidateEndpoints(queryClient, [getUnreadCount, listAlerts]);
  useUserChannel<AlertEvent>({
    subscribed: refetchInbox,
    alert_received: refetchInbox,
    // The list is left as it is, so that an open inbox still marks which alerts were new.
    alerts_read: () => void invalidateEndpoints(queryClient, [getUnreadCount]),
  });
}

/** The socket subscribes after each sign-in and each return to the foreground, which also covers a rotated token. */
function useDeviceTokenSync(): void {
  const { api, device } = useRuntime();
  const saveDeviceToken = useMutation({
    retry: 3,
    async mutationFn() {
      const deviceToken = await device.notifications.getDeviceToken();
      if (deviceToken) await api.call(alertEndpoints.saveDeviceToken, { body: deviceToken });
    },
  });
  useUserChannel({ subscribed: () => saveDeviceToken.mutate() });
}

/** A browser has no push service, so an open tab shows the notification itself. */
function useLocalNotifications(): void {
  const {
    api,
    device: { notifications },
  } = useRuntime();
  const showAlert = useMutation({
    async mutationFn(alertId: string) {
      if ((await notifications.getPermission()) !== 'granted' || (await notifications.getDeviceToken()))
        return;
      const { items } = await api.call(alertEndpoints.listAlerts, { query: {} });
      const alert = items.find(({ id }) => id === alertId);
      if (alert) await notifications.showNotification(alert);
    },
  });
  useUserChannel<AlertEvent>({ alert_received: ({ alertId }) => showAlert.mutate(alertId) });
}

function useNotificationTaps(): void {
  const { notifications } = useRuntime().device;
  const openAlert = useOpenAlert();
  const handleTap = useEffectEvent((data: unknown) => {
    const alertData = alertDataSchema.safeParse(data).data;
    if (alertData) openAlert(alertData);
  });
  useEffect(() => notifications.subscribeToTaps((data) => handleTap(data)), [notifications]);
}

/** Mount it once, for as long as the app runs. */
export function useAlertEffects(): void {
  useInboxSync();
  useDeviceTokenSync();
  useLocalNotifications();
  useNotificationTaps();
}
