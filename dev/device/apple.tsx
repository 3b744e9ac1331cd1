import type { AppleSignInButtonProps, Store, StoreTransaction } from '@lca/app/src/device/apple/types';
import type { Device } from '@lca/app/src/device/device';
import { useRuntime } from '@lca/app/src/api/runtime';
import { Button } from '@lca/app/src/ui/button';
import { Sheet } from '@lca/app/src/ui/sheet';
import { TextField } from '@lca/app/src/ui/text-field';
import { appleCredentialSchema } from '@lca/contract/apple-sign-in';
import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import * as z from 'zod';

const APPLE_ID_KEY = 'stand-in-apple-id';
const UNFINISHED_TRANSACTION_KEY = 'stand-in-unfinished-transaction';

async function postToStandIn(device: Device, path: string, body: object): Promise<unknown> {
  const response = await fetch(`${device.serverUrl}/dev/apple${path}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`POST /dev/apple${path} returned status ${response.status}`);
  return response.json();
}

function StandInSignInButton({ onCredential, onError }: AppleSignInButtonProps): ReactNode {
  const { device } = useRuntime();
  const [isOpen, setIsOpen] = useState(false);
  const [email, setEmail] = useState('');

  function authorize(): void {
    setIsOpen(false);
    postToStandIn(device, '/auth/authorize', { email })
      .then((body) => onCredential(appleCredentialSchema.parse(body)))
      .catch(onError);
  }

  return (
    <>
      <Button variant="light" label="Continue with Apple" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Stand-in Apple" onClose={() => setIsOpen(false)}>
          <TextField
            label="Apple ID"
            hint="Any email address."
            inputMode="email"
            autoCapitalize="none"
            autoFocus
            value={email}
            onChangeText={setEmail}
          />
          <Button
            label="Continue"
            disabled={!z.email().safeParse(email.trim()).success}
            onPress={authorize}
          />
        </Sheet>
      )}
    </>
  );
}

function createStandInStore(device: Device): Store {
  /** The store account of this device. */
  async function loadAppleId(): Promise<string> {
    const appleId = (await device.storage.getItem(APPLE_ID_KEY)) ?? device.createId();
    await device.storage.setItem(APPLE_ID_KEY, appleId);
    return appleId;
  }

  function createTransaction(signedTransaction: string): StoreTransaction {
    return { signedTransaction, finish: () => device.storage.removeItem(UNFINISHED_TRANSACTION_KEY) };
  }

  return {
    listPlans: () =>
      Promise.resolve([
        { productId: 'vip_monthly', displayPrice: '$4.99', price: 4.99 },
        { productId: 'vip_yearly', displayPrice: '$39.99', price: 39.99 },
      ]),
    async purchasePlan(productId, appAccountToken) {
      const body = await postToStandIn(device, '/purchase', {
        appleId: await loadAppleId(),
        productId,
        appAccountToken,
      });
      const { signedTransaction } = z.object({ signedTransaction: z.string() }).parse(body);
      await device.storage.setItem(UNFINISHED_TRANSACTION_KEY, signedTransaction);
      return createTransaction(signedTransaction);
    },
    async restoreTransactions() {
      const body = await postToStandIn(device, '/restore', { appleId: await loadAppleId() });
      return z.array(z.string()).parse(body).map(createTransaction);
    },
    async listUnfinishedTransactions() {
      const signedTransaction = await device.storage.getItem(UNFINISHED_TRANSACTION_KEY);
      return signedTransaction ? [createTransaction(signedTransaction)] : [];
    },
    // The stand-in reports renewals to the server only.
    subscribeToTransactions: () => () => undefined,
    async openSubscriptionSettings() {
      await Linking.openURL(`${device.serverUrl}/dev/apple`);
    },
  };
}

export function createStandInApple(device: Device): Device['apple'] {
  return { SignInButton: StandInSignInButton, store: createStandInStore(device) };
}
