import { expect, test } from 'vitest';
import { INITIAL_PLAYBACK_STATE, reducePlayback } from './playback-state';

const getPhaseAfter = (...actions) => actions.flat().reduce(reducePlayback, INITIAL_PLAYBACK_STATE).phase;
const FAILED_RETRY = ['retry', 'refused'];

test('playback falls back to HLS when WebRTC cannot connect', () => {
  expect(getPhaseAfter('unreachable')).toBe('hls');
});

test('a dropped stream ends after the third failed retry, and not before', () => {
  expect(getPhaseAfter('playing', 'dropped', FAILED_RETRY, FAILED_RETRY)).toBe('waiting');
  expect(getPhaseAfter('playing', 'dropped', FAILED_RETRY, FAILED_RETRY, FAILED_RETRY)).toBe('ended');
});

test('a successful retry restores all three retries', () => {
  expect(getPhaseAfter('refused', FAILED_RETRY, FAILED_RETRY, 'retry', 'playing', 'dropped')).toBe('waiting');
});

test('a restart leaves playing HLS alone', () => {
  expect(getPhaseAfter('unreachable', 'playing', 'restart')).toBe('hls');
});

test.each([
  { actions: ['refused'], hasPlayed: false },
  { actions: ['playing', 'dropped'], hasPlayed: true },
])('a stream that never started differs from one that dropped: %o', ({ actions, hasPlayed }) => {
  const allActions = [actions, FAILED_RETRY, FAILED_RETRY, FAILED_RETRY].flat();
  expect(allActions.reduce(reducePlayback, INITIAL_PLAYBACK_STATE)).toMatchObject({
    phase: 'ended',
    hasPlayed,
  });
});
