export const TEST_CARDS = {
  pays: '4242424242424242',
  refusedWhenSaved: '4000000000000002',
  declinesWhenCharged: '4000000000000341',
  timesOutAfterCharging: '4000000000000119',
  timesOutWithoutCharging: '4000000000000127',
} as const;

export const TEST_CARD_DESCRIPTIONS: Record<string, string> = {
  [TEST_CARDS.pays]: 'pays',
  [TEST_CARDS.refusedWhenSaved]: 'is refused when saved',
  [TEST_CARDS.declinesWhenCharged]: 'is saved, then declines',
  [TEST_CARDS.timesOutAfterCharging]: 'times out, having charged',
  [TEST_CARDS.timesOutWithoutCharging]: 'times out without charging, then pays',
};
