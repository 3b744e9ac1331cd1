import type { AppleServices } from '@lca/server/outside/apple/index';
import type { StandInContext } from '../context';
import { createIdentityProvider, type IdentityProvider } from './identity-provider';
import { createStandInStore, type StandInStore } from './store';
import { LEGAL_PATH, registerStoreRoutes } from './store-routes';
import { createStoreSigner, type StoreSigner } from './store-signer';

/** Signs real tokens and transactions with keys of its own. `services` are the production verifiers, trusting those keys. */
export interface AppleStandIn {
  services: AppleServices;
  identityProvider: IdentityProvider;
  signer: StoreSigner;
  store: StandInStore;
}

export async function createAppleStandIn(context: StandInContext): Promise<AppleStandIn> {
  context.http.addContentTypeParser<string>(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, new URLSearchParams(body)),
  );
  const identityProvider = await createIdentityProvider(context);
  const signer = createStoreSigner(context);
  const store = await createStandInStore(context, signer);
  registerStoreRoutes(context, store, signer);

  const legalUrl = context.publicUrl + LEGAL_PATH;
  const services = {
    signIn: identityProvider.client,
    appStore: signer.verifier,
    legalLinks: { termsUrl: legalUrl, privacyUrl: legalUrl },
  };
  return { services, identityProvider, signer, store };
}
