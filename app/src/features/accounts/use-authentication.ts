import { accountEndpoints, type AccountEvent, type Credentials } from '@lca/contract/accounts';
import { ApiError, isTransientError } from '@lca/contract/errors';
import { useEffect } from 'react';
import { useApiMutation, useApiQuery } from '../../api/queries';
import { useRuntime } from '../../api/runtime';
import { useUserChannel } from '../../api/use-channel';
import { showErrorToast } from '../../ui/toast';

/** Returns a function that stores the credentials of a sign-in or sign-up request. */
export function useStartSession(): (request: Promise<Credentials>) => Promise<void> {
  const { session } = useRuntime();
  return async (request) => {
    try {
      session.setState({ credentials: await request });
    } catch (error) {
      throw isTransientError(error)
        ? new ApiError(0, { code: 'unreachable', message: "Can't sign in right now." })
        : error;
    }
  };
}

export function useSignOut(): () => void {
  const { session } = useRuntime();
  const { mutate } = useApiMutation(accountEndpoints.signOut, {
    onSuccess: () => session.setState({ credentials: null }),
    onError: showErrorToast,
  });
  return () => mutate({});
}

/** Keeps the stored user equal to the server's. */
export function useUserSync(): void {
  const { session } = useRuntime();
  const { data: user, refetch } = useApiQuery(accountEndpoints.getMe, {});
  useUserChannel<AccountEvent>({ subscribed: () => void refetch(), account_updated: () => void refetch() });
  useEffect(() => {
    const { credentials } = session.getState();
    if (user && credentials?.user.id === user.id) session.setState({ credentials: { ...credentials, user } });
  }, [session, user]);
}
