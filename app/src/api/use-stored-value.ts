import { useQuery } from '@tanstack/react-query';
import { useRuntime, useUser } from './runtime';

/** A string kept on this device for the current account. The value is undefined until storage has been read. */
export function useStoredValue(
  name: string,
): [value: string | null | undefined, setValue: (value: string | null) => void] {
  const { device, queryClient } = useRuntime();
  const storageKey = `${name}:${useUser()?.id ?? 'signed-out'}`;
  const queryKey = ['device-storage', storageKey];
  const { data } = useQuery({
    queryKey,
    queryFn: () => device.storage.getItem(storageKey),
    networkMode: 'always',
    staleTime: Infinity,
  });

  function setValue(value: string | null): void {
    queryClient.setQueryData(queryKey, value);
    void (value === null ? device.storage.removeItem(storageKey) : device.storage.setItem(storageKey, value));
  }
  return [data, setValue];
}
