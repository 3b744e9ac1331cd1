import { randomUUID } from 'node:crypto';
import { createAppStoreVerifier, type AppStoreVerifier } from '@lca/server/outside/apple/app-store';
import type { StandInContext } from '../context';
import { loadSecret } from '../storage';
import { createPayloadSigner, createRootAuthority, type RootAuthority } from './certificates';
import { APP_APPLE_ID, APPLE_PATH, BUNDLE_ID } from './constants';
import { createLazyLoader } from './lazy';
import type { Subscription } from './subscription';

const OCSP_PATH = `${APPLE_PATH}/ocsp`;
const APP_FIELDS = { bundleId: BUNDLE_ID, environment: 'Sandbox' };

export interface StoreSigner {
  /** The production verifier, trusting the stand-in's root. */
  verifier: AppStoreVerifier;
  /**
   * The stand-in's OCSP responder only fails. During an outage the verifier runs its online checks against it;
   * otherwise it skips them. The flag belongs to this process.
   */
  outage: { isActive: boolean };
  signTransaction: (transaction: Subscription['transaction']) => Promise<string>;
  /** `data` overrides fields of the notification's `data`. */
  signNotification: (type: string, subscription: Subscription, data?: object) => Promise<string>;
}

export function createStoreSigner({ http, pool, publicUrl }: StandInContext): StoreSigner {
  const outage = { isActive: false };
  let lastSignedDate = 0;
  const loadRoot = createLazyLoader(async () => {
    const json = await loadSecret(pool, 'apple-root', async () =>
      JSON.stringify(await createRootAuthority()),
    );
    return JSON.parse(json) as RootAuthority;
  });
  const loadSigner = createLazyLoader(async () =>
    createPayloadSigner(await loadRoot(), publicUrl + OCSP_PATH),
  );

  http.addContentTypeParser('application/ocsp-request', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );
  http.post(OCSP_PATH, (_request, reply) => reply.status(503).send());

  async function loadVerifier(): Promise<AppStoreVerifier> {
    return createAppStoreVerifier({
      rootCertificate: Buffer.from((await loadRoot()).certificatePem),
      bundleId: BUNDLE_ID,
      appAppleId: APP_APPLE_ID,
      isSandboxOnly: false,
      enableOnlineChecks: outage.isActive,
    });
  }

  async function signPayload(payload: object): Promise<string> {
    const sign = await loadSigner();
    // Strictly increasing, so that two changes within a millisecond keep their order.
    lastSignedDate = Math.max(Date.now(), lastSignedDate + 1);
    return sign({ signedDate: lastSignedDate, ...payload });
  }

  const signTransaction: StoreSigner['signTransaction'] = (transaction) =>
    signPayload({ ...APP_FIELDS, type: 'Auto-Renewable Subscription', ...transaction });

  return {
    verifier: {
      verifyTransaction: async (data) => (await loadVerifier()).verifyTransaction(data),
      verifyRenewalInfo: async (data) => (await loadVerifier()).verifyRenewalInfo(data),
      verifyNotification: async (data) => (await loadVerifier()).verifyNotification(data),
    },
    outage,
    signTransaction,
    signNotification: async (notificationType, { transaction, renewalInfo }, data) =>
      signPayload({
        notificationType,
        notificationUUID: randomUUID(),
        version: '2.0',
        data: {
          ...APP_FIELDS,
          appAppleId: APP_APPLE_ID,
          signedTransactionInfo: await signTransaction(transaction),
          signedRenewalInfo: await signPayload({
            environment: APP_FIELDS.environment,
            originalTransactionId: transaction.originalTransactionId,
            ...renewalInfo,
          }),
          ...data,
        },
      }),
  };
}
