import { Platform, useWindowDimensions, type TextStyle } from 'react-native';

export const colors = {
  page: '#0B0D12',
  panel: '#151922',
  raised: '#1F2430',
  line: '#2A3040',
  text: '#F4F6FA',
  muted: '#9AA3B5',
  /** The one main action of a screen. */
  gold: '#FFC53D',
  /** Winning, gain. */
  green: '#3DD68C',
  /** Outbid, loss, last seconds. */
  red: '#FF6B6B',
  live: '#D92D3A',
  white: '#FFFFFF',
  scrim: 'rgba(5, 6, 9, 0.68)',
  transparent: 'transparent',
} as const;
export type ColorName = keyof typeof colors;

/** The 4-point scale. */
export type Spacing = 0 | 2 | 4 | 8 | 12 | 16 | 20 | 24 | 32 | 48;
export const EDGE = 16;
export const RADIUS = 14;
export const TOUCH_TARGET = 44;

/** In a browser, the system font shows until Inter has loaded. */
const FONT_FALLBACK = Platform.select({ web: ', system-ui, sans-serif', default: '' });
export const fonts = {
  regular: `Inter_400Regular${FONT_FALLBACK}`,
  semibold: `Inter_600SemiBold${FONT_FALLBACK}`,
  bold: `Inter_700Bold${FONT_FALLBACK}`,
};

export const textVariants = {
  display: { fontFamily: fonts.bold, fontSize: 40, lineHeight: 48, letterSpacing: -0.8 },
  title: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  label: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

/** Above the width of the largest phone in landscape, which is too low for the wide layouts. */
const WIDE_BREAKPOINT = 960;

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_BREAKPOINT;
}

const SHORT_BREAKPOINT = 720;

/** True on a phone whose room has space for only one row of cards over the video. */
export function useIsShort(): boolean {
  const { width, height } = useWindowDimensions();
  return width < WIDE_BREAKPOINT && height < SHORT_BREAKPOINT;
}

const LANDSCAPE_PHONE = { minWidth: 640, maxHeight: 480 };

/** Occurs only in a browser: the phone app is locked to portrait. */
export function useIsLandscapePhone(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= LANDSCAPE_PHONE.minWidth && width < WIDE_BREAKPOINT && height <= LANDSCAPE_PHONE.maxHeight;
}

/** A stable hue for a name, so that generated art and avatars keep their colour. */
export function hashToHue(text: string): number {
  let hue = 0;
  for (let index = 0; index < text.length; index++) hue = (hue * 31 + text.charCodeAt(index)) % 360;
  return hue;
}
