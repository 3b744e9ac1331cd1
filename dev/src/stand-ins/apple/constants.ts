export const APPLE_PATH = '/dev/apple';
export const BUNDLE_ID = 'com.example.livecardauction';
export const APP_APPLE_ID = 1_234_567_890;
