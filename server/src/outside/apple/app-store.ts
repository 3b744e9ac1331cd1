import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
  type ResponseBodyV2DecodedPayload,
} from '@apple/app-store-server-library';
import { awaitWithTimeout } from '../../platform/timeout';

/** The library waits 30 s for Apple's OCSP responder, which is as long as the app waits for this server. */
const ONLINE_CHECK_TIMEOUT_MS = 5000;

export interface Verified<Payload> {
  payload: Payload;
  /** The signature and the chain are valid, but the online certificate revocation check was unreachable. */
  isProvisional: boolean;
}

/** Resolves to null unless the signature, the certificate chain, the app and the environment are all valid. */
type Verify<Payload> = (signedData: string) => Promise<Verified<Payload> | null>;

export interface AppStoreVerifier {
  verifyTransaction: Verify<JWSTransactionDecodedPayload>;
  verifyRenewalInfo: Verify<JWSRenewalInfoDecodedPayload>;
  /** Does not verify the transaction and the renewal info inside, which are signed separately. */
  verifyNotification: Verify<ResponseBodyV2DecodedPayload>;
}

interface AppStoreOptions {
  rootCertificate: Buffer;
  bundleId: string;
  appAppleId: number;
  /** Sandbox is always accepted, because App Review buys in Sandbox against the production server. */
  isSandboxOnly: boolean;
  enableOnlineChecks: boolean;
}

function isRejection(error: unknown): boolean {
  return (
    error instanceof VerificationException &&
    error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
  );
}

export function createAppStoreVerifier(options: AppStoreOptions): AppStoreVerifier {
  const { rootCertificate, bundleId, appAppleId, isSandboxOnly, enableOnlineChecks } = options;
  const environments = isSandboxOnly ? [Environment.SANDBOX] : [Environment.PRODUCTION, Environment.SANDBOX];
  const verifiers = environments.map((environment) => ({
    offline: new SignedDataVerifier([rootCertificate], false, environment, bundleId, appAppleId),
    online: new SignedDataVerifier([rootCertificate], true, environment, bundleId, appAppleId),
  }));

  async function verifySignedData<Payload>(
    decode: (verifier: SignedDataVerifier) => Promise<Payload>,
  ): Promise<Verified<Payload> | null> {
    for (const { offline, online } of verifiers) {
      // The online verifier reports an outage before it checks the signature, so the offline one runs first.
      const payload = await decode(offline).catch((error: unknown) => {
        if (isRejection(error)) return null;
        throw error;
      });
      if (payload === null) continue;
      try {
        if (enableOnlineChecks) await awaitWithTimeout(decode(online), ONLINE_CHECK_TIMEOUT_MS);
        return { payload, isProvisional: false };
      } catch (error) {
        return isRejection(error) ? null : { payload, isProvisional: true };
      }
    }
    return null;
  }

  return {
    verifyTransaction: (data) => verifySignedData((verifier) => verifier.verifyAndDecodeTransaction(data)),
    verifyRenewalInfo: (data) => verifySignedData((verifier) => verifier.verifyAndDecodeRenewalInfo(data)),
    verifyNotification: (data) => verifySignedData((verifier) => verifier.verifyAndDecodeNotification(data)),
  };
}
