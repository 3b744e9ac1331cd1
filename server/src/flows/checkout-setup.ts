import { checkoutSetupEndpoints } from '@lca/contract/checkout-setup';
import { loadAddresses, lockAccount, removeAddress, saveAddress } from '../features/accounts';
import { hasChargeableBid } from '../features/auctions';
import { fillMissingParcelAddresses } from '../features/orders';
import {
  loadPaymentMethods,
  removePaymentMethod,
  savePaymentMethod,
  type PaymentDependencies,
} from '../features/payments';
import { hasActiveSpendingLimit, updateSpendingLimitTaxRates } from '../features/spending-limits';
import type { TaxService } from '../outside/tax-service';
import { createBatchReader } from '../platform/batcher';
import type { Transaction } from '../platform/database/database';
import { createConflictError } from '../platform/http/errors';
import type { Platform } from '../platform/platform';
import { quoteTaxRate } from './quote-tax-rate';

async function assertNoChargeableBid(tx: Transaction, userId: string, noun: string): Promise<void> {
  await lockAccount(tx, userId);
  if (await hasChargeableBid(tx, userId)) {
    throw createConflictError(
      'has_open_bids',
      `You have a bid that could still win. You can replace your ${noun}, but not remove it yet.`,
    );
  }
}

export function registerCheckoutSetup(
  dependencies: PaymentDependencies & Pick<Platform, 'router' | 'settings'> & { taxService: TaxService },
): void {
  const { db, router, settings, taxService } = dependencies;

  const readSetup = createBatchReader(async (userIds: string[]) => {
    const addressesByUserId = await loadAddresses(db, userIds);
    const paymentMethodsByUserId = await loadPaymentMethods(db, userIds);
    return userIds.map((userId) => ({
      address: addressesByUserId.get(userId) ?? null,
      paymentMethod: paymentMethodsByUserId.get(userId) ?? null,
      cardFormUrl: settings.CARD_FORM_URL,
    }));
  });
  router.handle(checkoutSetupEndpoints.getCheckoutSetup, ({ session }) => readSetup(session.userId));
  router.handle(checkoutSetupEndpoints.saveAddress, async ({ session, body }) => {
    const hasLimit = await hasActiveSpendingLimit(db, session.userId);
    const taxRate = hasLimit ? await quoteTaxRate(taxService, body) : null;
    await db.transact(async (tx) => {
      await saveAddress(tx, session.userId, body);
      await fillMissingParcelAddresses(tx, session.userId, body);
      if (taxRate !== null) await updateSpendingLimitTaxRates(tx, session.userId, taxRate);
    });
    return body;
  });
  router.handle(checkoutSetupEndpoints.removeAddress, async ({ session }) => {
    await db.transact(async (tx) => {
      await assertNoChargeableBid(tx, session.userId, 'address');
      await removeAddress(tx, session.userId);
    });
    return {};
  });
  router.handle(checkoutSetupEndpoints.savePaymentMethod, ({ session, body }) =>
    savePaymentMethod(dependencies, session.userId, body.token),
  );
  router.handle(checkoutSetupEndpoints.removePaymentMethod, async ({ session }) => {
    await db.transact(async (tx) => {
      await assertNoChargeableBid(tx, session.userId, 'card');
      await removePaymentMethod(tx, session.userId);
    });
    return {};
  });
}
