import { alertEndpoints } from '@lca/contract/alerts';
import type { Endpoint } from '@lca/contract/endpoint';
import { useApiMutation, type ApiMutation } from '../../api/queries';
import { showErrorToast } from '../../ui/toast';

/** A change to the alert settings: refetches them on success, and shows a toast on failure. */
export function useSettingsMutation<E extends Endpoint>(endpoint: E): ApiMutation<E> {
  return useApiMutation(endpoint, {
    invalidates: [alertEndpoints.getAlertSettings],
    onError: showErrorToast,
  });
}
