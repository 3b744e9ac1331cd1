import { accountDeletionEndpoints } from '@lca/contract/account-deletion';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRuntime } from '../../api/runtime';
import { showErrorToast } from '../../ui/toast';

/** Takes the user's id. Also removes what this device keeps for the account, such as unsent collection edits. */
export function useDeleteAccount(): UseMutationResult<void, Error, string> {
  const { api, session, device } = useRuntime();
  return useMutation({
    async mutationFn(userId: string) {
      await api.call(accountDeletionEndpoints.deleteAccount);
      session.setState({ credentials: null });
      const accountKeys = (await device.storage.getAllKeys()).filter((key) => key.includes(userId));
      await Promise.all(accountKeys.map((key) => device.storage.removeItem(key)));
    },
    onError: (error) => showErrorToast(error),
  });
}
