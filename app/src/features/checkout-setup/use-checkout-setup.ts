import { checkoutSetupEndpoints, type CheckoutSetup } from '@lca/contract/checkout-setup';
import { showBuyingEndpoints } from '@lca/contract/show-buying';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiMutation, useApiQuery, type ApiMutation } from '../../api/queries';

type Endpoints = typeof checkoutSetupEndpoints;

export function useCheckoutSetup(): UseQueryResult<CheckoutSetup> {
  return useApiQuery(checkoutSetupEndpoints.getCheckoutSetup, {});
}

export function useCheckoutSetupMutation<Name extends keyof Endpoints>(
  name: Name,
  onSuccess?: () => void,
): ApiMutation<Endpoints[Name]> {
  return useApiMutation(checkoutSetupEndpoints[name], {
    invalidates: [checkoutSetupEndpoints.getCheckoutSetup, showBuyingEndpoints.getBuyerState],
    onSuccess,
  });
}
