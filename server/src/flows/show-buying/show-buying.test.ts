import { checkoutSetupEndpoints } from '@lca/contract/checkout-setup';
import { createApiClient } from '@lca/contract/client';
import { calculatePrice } from '@lca/contract/pricing';
import { showBuyingEndpoints } from '@lca/contract/show-buying';
import { showEndpoints } from '@lca/contract/shows';
import { bidOnLot, signUp, signUpBuyer, startShow, TAX_FREE_ADDRESS } from '@lca/dev/api-actions';
import { buildAuctionTerms, publishListing } from '@lca/dev/listing-actions';
import { getBuyerState } from '@lca/dev/show-buying-actions';
import { closeLot, openLiveLot } from '@lca/dev/testing/live-lot';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';
import { regionalTaxService } from '../../outside/tax-service';

const environment = await startTestEnvironment();
const { url } = environment;
afterAll(environment.close);
afterEach(() => vi.restoreAllMocks());

const SHIPPING = { firstItemShippingCents: 450, furtherItemShippingCents: 50 };

async function joinShow() {
  const liveLot = await openLiveLot(environment, SHIPPING);
  return { ...liveLot, buyer: await signUpBuyer(url, { address: { region: 'TX' } }) };
}

describe("a buyer's state", () => {
  test.each([
    { secondRegion: 'TX', expectedShippingCents: 50 },
    { secondRegion: 'CA', expectedShippingCents: 450 },
  ])('predicts the charge for a second win: %o', async ({ secondRegion, expectedShippingCents }) => {
    const { host, show, lot, buyer } = await joinShow();
    await bidOnLot(buyer, lot.id, 2000);
    await closeLot(environment, lot);
    await buyer.call(checkoutSetupEndpoints.saveAddress, {
      body: { ...TAX_FREE_ADDRESS, region: secondRegion },
    });
    const { nextShippingCents, taxRate } = await getBuyerState(buyer, show.id);
    const expectedPrice = calculatePrice(1900, nextShippingCents, taxRate);

    const secondLot = await host.call(showEndpoints.openNextLot, { params: { id: show.id } });
    await bidOnLot(buyer, secondLot.id, 1900);
    await closeLot(environment, secondLot);
    expect(nextShippingCents).toBe(expectedShippingCents);
    expect(await getBuyerState(buyer, show.id)).toMatchObject({
      wins: [expectedPrice, { totalCents: 2603 }],
      totalCents: 2603 + expectedPrice.totalCents,
    });
  });

  test('counts a lead as committed, but not as an earlier win', async () => {
    const { show, lot, buyer } = await joinShow();
    await bidOnLot(buyer, lot.id, 100, 2000);
    expect(await getBuyerState(buyer, show.id)).toMatchObject({
      committedCents: 2603,
      totalCents: 0,
      nextShippingCents: 450,
    });
  });

  test("holds the buyer's own maximum, whatever was bid automatically or by others", async () => {
    const { show, lot, buyer } = await joinShow();
    await bidOnLot(buyer, lot.id, 100, 5000);
    await bidOnLot(await signUpBuyer(url), lot.id, 200, 900);
    expect((await getBuyerState(buyer, show.id)).bids).toEqual([
      { lotId: lot.id, maxCents: 5000, isVoid: false },
    ]);
  });

  test('holds the latest pre-bid on a lot, even a lower one', async () => {
    const { show, buyer } = await joinShow();
    await bidOnLot(buyer, show.lots[1].id, 100, 5000);
    await bidOnLot(buyer, show.lots[1].id, 100, 3000);
    expect((await getBuyerState(buyer, show.id)).bids).toMatchObject([{ maxCents: 3000 }]);
  });

  test('has no tax rate without an address', async () => {
    const { show } = await openLiveLot(environment);
    expect(await getBuyerState(await signUp(url), show.id)).toMatchObject({ taxRate: null });
  });

  test('loads without a tax rate while the tax service is down', async () => {
    const { show, buyer } = await joinShow();
    vi.spyOn(regionalTaxService, 'getTaxRate').mockRejectedValue(new Error('Tax service unavailable'));
    expect(await getBuyerState(buyer, show.id)).toMatchObject({ taxRate: null, nextShippingCents: 450 });
  });
});

describe("a lot's history", () => {
  const listLotBids = (id) =>
    createApiClient({ serverUrl: url }).call(showBuyingEndpoints.listLotBids, { params: { id }, query: {} });

  test("gives anyone each bid with its receipt's time, latest first", async () => {
    const { lot, buyer } = await joinShow();
    const rival = await signUpBuyer(url);
    const firstReceipt = await bidOnLot(buyer, lot.id, 100);
    const secondReceipt = await bidOnLot(rival, lot.id, 200);
    expect((await listLotBids(lot.id)).items).toMatchObject([
      { bidderHandle: rival.handle, amountCents: 200, createdAt: secondReceipt.createdAt },
      { bidderHandle: buyer.handle, amountCents: 100, createdAt: firstReceipt.createdAt },
    ]);
  });

  async function openLotWithPreBids(firstMaxCents, secondMaxCents) {
    const host = await signUp(url);
    const show = await startShow(host);
    const preBids = [];
    for (const maxCents of [firstMaxCents, secondMaxCents]) {
      const bidder = await signUpBuyer(url);
      const { createdAt } = await bidOnLot(bidder, show.lots[0].id, 100, maxCents);
      preBids.push({ bidderHandle: bidder.handle, createdAt });
    }
    return { preBids, lot: await host.call(showEndpoints.openNextLot, { params: { id: show.id } }) };
  }

  test('shows which of two equal pre-bids came first', async () => {
    const { lot, preBids } = await openLotWithPreBids(2000, 2000);
    expect((await listLotBids(lot.id)).items).toMatchObject([
      { ...preBids[0], amountCents: 2000 },
      { ...preBids[1], amountCents: 2000 },
    ]);
  });

  test("shows the pre-bid that set the opening price, but not the leader's maximum", async () => {
    const { lot, preBids } = await openLotWithPreBids(700, 5000);
    expect((await listLotBids(lot.id)).items).toMatchObject([
      { ...preBids[1], amountCents: 800 },
      { ...preBids[0], amountCents: 700 },
    ]);
  });

  test('reveals no pre-bid before the lot opens', async () => {
    const { show, buyer } = await joinShow();
    await bidOnLot(buyer, show.lots[1].id, 100, 5000);
    expect((await listLotBids(show.lots[1].id)).items).toEqual([]);
  });

  test("answers 404 for a listing's id", async () => {
    const listing = await publishListing(await signUp(url), buildAuctionTerms(100));
    await expect(listLotBids(listing.id)).rejects.toMatchObject({ status: 404 });
  });
});
