import { expect, test } from 'vitest';
import { getBidButtonState } from './bid-button-state';

const LOT = { id: 'lot', status: 'open', startCents: 100, currentCents: 14_000, leaderHandle: 'bob' };
const CONTEXT = {
  secondsLeft: 5,
  handle: 'ann',
  needsCheckoutSetup: false,
  isOnline: true,
  isConnected: true,
  isSending: false,
};

test.each([
  [{}, {}, 'Bid $150', 'bid'],
  [{ isSending: true }, {}, 'Sending…', null],
  [{}, { leaderHandle: 'ann' }, "You're winning", null],
  [{}, { leaderHandle: 'ann', status: 'settling' }, 'Confirming payment', null],
  [{}, { leaderHandle: 'ann', status: 'sold' }, 'You won', null],
  [{}, { status: 'sold' }, 'Waiting for the next lot', null],
  [{ secondsLeft: 0 }, {}, 'Closing…', null],
  [{ needsCheckoutSetup: true }, {}, 'Add payment to bid', 'set_up_checkout'],
  [{ handle: null }, {}, 'Sign in to bid', 'sign_in'],
  [{ isOnline: false }, {}, 'Offline', null],
  [{ isConnected: false }, { leaderHandle: 'ann' }, 'Reconnecting…', null],
])('with the context %j and the lot %j, the button says "%s"', (context, lot, label, action) => {
  expect(getBidButtonState({ ...CONTEXT, ...context, lot: { ...LOT, ...lot } })).toMatchObject({
    label,
    action,
  });
});

test.each([
  [{ taxRate: 0.0625, nextShippingCents: 495 }, 'bob', '$164.63 with shipping and tax'],
  [{ taxRate: null, nextShippingCents: 495 }, 'bob', 'Plus shipping and tax'],
  [{ bids: [{ lotId: 'lot', maxCents: 20_000 }] }, 'ann', 'Your maximum is $200'],
  [{ bids: [{ lotId: 'lot', maxCents: 14_000 }] }, 'ann', undefined],
])(
  'with the buyer state %j and the leader %s, the second line is %s',
  (buyerState, leaderHandle, expected) => {
    expect(getBidButtonState({ ...CONTEXT, buyerState, lot: { ...LOT, leaderHandle } }).detail).toBe(
      expected,
    );
  },
);
