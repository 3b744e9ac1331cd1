import { useQuery } from '@tanstack/react-query';
import type { PermissionStatus } from '../device/notifications/types';
import { useRuntime } from './runtime';

const QUERY_KEY = ['notification-permission'];

/** Undefined until it has been read. It is read again when the app returns from the system's settings. */
export function useNotificationPermission(): PermissionStatus | undefined {
  const { notifications } = useRuntime().device;
  return useQuery({ queryKey: QUERY_KEY, queryFn: notifications.getPermission, networkMode: 'always' }).data;
}

/** Returns a function that shows the system's prompt, unless the user has already answered it. */
export function useRequestNotificationPermission(): () => void {
  const { device, queryClient } = useRuntime();
  return () =>
    void device.notifications
      .requestPermission()
      .then((status) => queryClient.setQueryData(QUERY_KEY, status));
}
