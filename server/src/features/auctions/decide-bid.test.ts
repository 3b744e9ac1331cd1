import { addIncrement, getMinimumBidCents } from '@lca/contract/increments';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { decideBid } from './decide-bid';
import { EMPTY_STANDING, replayBids } from './standing';

const NOW = new Date('2030-01-01T00:00:00Z');
const addSeconds = (seconds) => new Date(NOW.getTime() + seconds * 1000);

function buildAuction(overrides = {}) {
  return {
    ...EMPTY_STANDING,
    status: 'open',
    sellerId: 'seller',
    startCents: 100,
    hasAntiSnipe: true,
    endsAt: addSeconds(60),
    version: 1,
    bidCount: 0,
    ...overrides,
  };
}
const buildLedAuction = (currentCents, leaderMaxCents = currentCents) =>
  buildAuction({ leaderId: 'ann', currentCents, leaderMaxCents });
const decideAtNow = (auction, bidderId, amountCents, maxCents) =>
  decideBid(auction, { bidderId, amountCents, maxCents }, NOW);
const buildBid = (bidderId, amountCents, maxCents = null, kind = 'manual') => ({
  kind,
  bidderId,
  amountCents,
  maxCents,
});

describe('refusals', () => {
  test('$18.50 on $18 is refused with the minimum', () => {
    expect(decideAtNow(buildLedAuction(1800), 'bob', 1850).refusal.body).toMatchObject({
      code: 'bid_too_low',
      minimumCents: 1900,
    });
  });

  test('a bid at the exact end is late', () => {
    expect(decideAtNow(buildAuction({ endsAt: NOW }), 'bob', 100).refusal.body.message).toBe(
      'Auction closed.',
    );
  });

  test('the seller cannot bid', () => {
    expect(decideAtNow(buildAuction(), 'seller', 100).refusal.body.code).toBe('own_item');
  });

  test('the leader cannot bid again', () => {
    expect(decideAtNow(buildLedAuction(500), 'ann', 900).refusal.body.message).toBe("You're already winning");
  });

  test('a queued lot refuses a bid without a maximum', () => {
    expect(decideAtNow(buildAuction({ status: 'queued' }), 'bob', 100).refusal.body.code).toBe(
      'auction_not_open',
    );
  });
});

test.each([
  { timeLeftSec: 4, hasAntiSnipe: true, expectedSec: 10 },
  { timeLeftSec: 11, hasAntiSnipe: true, expectedSec: 11 },
  { timeLeftSec: 4, hasAntiSnipe: false, expectedSec: 4 },
])(
  'a bid with $timeLeftSec s left and hasAntiSnipe=$hasAntiSnipe leaves $expectedSec s',
  ({ timeLeftSec, hasAntiSnipe, expectedSec }) => {
    const { auction } = decideAtNow(
      buildAuction({ hasAntiSnipe, endsAt: addSeconds(timeLeftSec) }),
      'bob',
      100,
    );
    expect(auction.endsAt).toEqual(addSeconds(expectedSec));
  },
);

describe("against ann's maximum of $50", () => {
  test.each([
    { amountCents: 1100, maxCents: undefined, leaderId: 'ann', currentCents: 1200 },
    { amountCents: 1100, maxCents: 4800, leaderId: 'ann', currentCents: 5000 },
    { amountCents: 1100, maxCents: 5000, leaderId: 'ann', currentCents: 5000 },
    { amountCents: 1100, maxCents: 5100, leaderId: 'bob', currentCents: 5100 },
    { amountCents: 1100, maxCents: 9000, leaderId: 'bob', currentCents: 5500 },
    { amountCents: 8000, maxCents: 9000, leaderId: 'bob', currentCents: 8000 },
  ])(
    '$amountCents up to $maxCents leaves $leaderId leading at $currentCents',
    ({ amountCents, maxCents, ...expected }) => {
      expect(decideAtNow(buildLedAuction(1000, 5000), 'bob', amountCents, maxCents).auction).toMatchObject(
        expected,
      );
    },
  );

  test('raising it changes nothing public', () => {
    const auction = { ...buildLedAuction(1000, 5000), endsAt: addSeconds(3) };
    expect(decideAtNow(auction, 'ann', 1100, 7000).auction).toEqual({ ...auction, leaderMaxCents: 7000 });
  });
});

test('a replay drops the automatic bids that an omitted bidder caused', () => {
  const bids = [buildBid('ann', 100, 5000), buildBid('cy', 300), buildBid('ann', 5000, null, 'automatic')];
  expect(replayBids(bids)).toMatchObject({ leaderId: 'ann', currentCents: 400 });
});

describe('for any sequence of bids', () => {
  const attemptsArbitrary = fc.array(
    fc.record({
      bidderId: fc.constantFrom('ann', 'bob', 'cy'),
      jumpCents: fc.nat(900),
      headroomCents: fc.option(fc.nat(9000)),
    }),
    { minLength: 1, maxLength: 25 },
  );

  function runAuction(attempts) {
    let auction = buildAuction();
    const history = [];
    for (const { bidderId, jumpCents, headroomCents } of attempts) {
      const amountCents = getMinimumBidCents(auction) + jumpCents;
      const decision = decideAtNow(
        auction,
        bidderId,
        amountCents,
        headroomCents === null ? undefined : amountCents + headroomCents,
      );
      if (decision.refusal) continue;
      auction = decision.auction;
      history.push(decision.bid, ...decision.automaticBids);
    }
    return { auction, history };
  }
  const checkProperty = (assertion) =>
    fc.assert(fc.property(attemptsArbitrary, (attempts) => void assertion(runAuction(attempts))));
  const getHighestMaximum = (bids) =>
    Math.max(...bids.filter((bid) => bid.kind !== 'automatic').map((bid) => bid.maxCents ?? bid.amountCents));

  test('the highest maximum leads, at no more than itself', () => {
    checkProperty(({ auction, history }) => {
      const leaderMaxCents = getHighestMaximum(history.filter((bid) => bid.bidderId === auction.leaderId));
      expect(leaderMaxCents).toBe(getHighestMaximum(history));
      expect(auction.currentCents).toBeLessThanOrEqual(leaderMaxCents);
    });
  });

  test('the public history never falls, and ends with the leader at the price', () => {
    checkProperty(({ auction, history }) => {
      const publicBids = history.filter((bid) => bid.kind !== 'raise');
      expect(publicBids).toEqual(
        publicBids.toSorted((first, second) => first.amountCents - second.amountCents),
      );
      expect(publicBids.at(-1)).toMatchObject({
        bidderId: auction.leaderId,
        amountCents: auction.currentCents,
      });
    });
  });

  test('a replay gives the live standing', () => {
    checkProperty(({ auction, history }) => expect(auction).toMatchObject(replayBids(history)));
  });

  test('a runner-up pays no more than their own bid or an increment above the remaining bidders', () => {
    checkProperty(({ auction, history }) => {
      const remaining = history.filter((bid) => bid.bidderId !== auction.leaderId);
      const { leaderId, currentCents } = replayBids(remaining);
      fc.pre(leaderId !== null);
      const ownAmounts = remaining
        .filter((bid) => bid.bidderId === leaderId && bid.kind === 'manual')
        .map((bid) => bid.amountCents);
      const rivalMaxCents = getHighestMaximum(remaining.filter((bid) => bid.bidderId !== leaderId));
      expect(currentCents).toBeLessThanOrEqual(Math.max(...ownAmounts, addIncrement(rivalMaxCents)));
    });
  });
});
