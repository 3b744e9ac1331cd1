import { ApiError } from '@lca/contract/errors';
import { listingEndpoints } from '@lca/contract/listings';
import { describe, expect, test } from 'vitest';
import { isSameBid, sendBid } from './send-bid';

const BID = { id: 'bid', auctionId: 'listing', amountCents: 1000 };

describe('after the minimum has risen to $25', () => {
  const refusal = new ApiError(409, { code: 'bid_too_low', message: 'Too low.', minimumCents: 2500 });
  const api = {
    call: (_endpoint, { body }) =>
      body.amountCents < 2500 ? Promise.reject(refusal) : Promise.resolve(body),
  };
  const sendWithMaximum = (maxCents) => sendBid(api, listingEndpoints.bidOnListing, { ...BID, maxCents });

  test('a maximum that covers it is sent again', async () => {
    expect(await sendWithMaximum(2500)).toEqual({ id: 'bid', amountCents: 2500, maxCents: 2500 });
  });

  test.each([2499, undefined])('a bid with maxCents %s is refused', async (maxCents) => {
    await expect(sendWithMaximum(maxCents)).rejects.toBe(refusal);
  });
});

test('the same maximum at a new price is the same bid', () => {
  expect(isSameBid({ ...BID, maxCents: 9000 }, { ...BID, amountCents: 1100, maxCents: 9000 })).toBe(true);
});

test.each([{ amountCents: 1100 }, { maxCents: 1000 }, { auctionId: 'other' }])(
  '%o makes another bid',
  (change) => {
    expect(isSameBid(BID, { ...BID, ...change })).toBe(false);
  },
);
