import type { SessionFailure } from './signalling';

const MAX_RETRY_COUNT = 3;
const FIRST_RETRY_DELAY_MS = 1000;

export interface PlaybackState {
  /** `waiting` is the back-off before a retry; `ended` follows the last retry. */
  phase: 'whep' | 'hls' | 'waiting' | 'ended';
  isPlaying: boolean;
  /** Whether a picture has arrived since the last start. */
  hasPlayed: boolean;
  retryCount: number;
}

export type PlaybackAction = 'playing' | 'retry' | 'restart' | SessionFailure;

export const INITIAL_PLAYBACK_STATE: PlaybackState = {
  phase: 'whep',
  isPlaying: false,
  hasPlayed: false,
  retryCount: 0,
};

export function getRetryDelayMs(retryCount: number): number {
  return FIRST_RETRY_DELAY_MS * 2 ** retryCount;
}

export function reducePlayback(state: PlaybackState, action: PlaybackAction): PlaybackState {
  if (action === 'playing') return { ...state, isPlaying: true, hasPlayed: true, retryCount: 0 };
  if (action === 'retry') return { ...state, phase: 'whep', retryCount: state.retryCount + 1 };
  if (action === 'restart') return state.isPlaying ? state : INITIAL_PLAYBACK_STATE;
  if (action === 'unreachable' && state.phase === 'whep') return { ...state, phase: 'hls' };
  return { ...state, isPlaying: false, phase: state.retryCount < MAX_RETRY_COUNT ? 'waiting' : 'ended' };
}
