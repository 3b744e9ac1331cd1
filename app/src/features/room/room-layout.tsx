import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Row } from '../../ui/layout';
import { OfflineBanner } from '../../ui/offline-banner';
import { Heading } from '../../ui/text';
import { colors, EDGE, TOUCH_TARGET, useIsWide } from '../../ui/theme';

const FADE_HEIGHT = 28;

interface RoomLayoutProps {
  header: ReactNode;
  video: ReactNode;
  /** Floats over the top corner of the video. */
  overlay?: ReactNode;
  /** The left pane of a wide screen. On a phone, the screen opens it as a sheet instead. */
  lots: ReactNode;
  chat: ReactNode;
  /** Up to three `RoomShortcut`s: beside the chat on a phone, below it on a wide screen. */
  shortcuts?: ReactNode;
  /** The chat input and the buttons around it. */
  toolbar: ReactNode;
  lotPanel: ReactNode;
}

function HeaderBar({ header }: RoomLayoutProps): ReactNode {
  return (
    <>
      <OfflineBanner />
      <Row gap={8} style={styles.header}>
        {header}
      </Row>
    </>
  );
}

function LotsPane({ lots }: RoomLayoutProps): ReactNode {
  return (
    <Column style={styles.pane}>
      <Column padding={16}>
        <Heading>Lots</Heading>
      </Column>
      {lots}
    </Column>
  );
}

function ChatPane({ chat, shortcuts, toolbar }: RoomLayoutProps): ReactNode {
  return (
    <Column gap={12} padding={16} style={styles.pane}>
      <Heading>Chat</Heading>
      <Column grow>{chat}</Column>
      {shortcuts && (
        <Row wrap gap={8}>
          {shortcuts}
        </Row>
      )}
      {toolbar}
    </Column>
  );
}

/** All text sits on at least the full scrim, which keeps it readable over white video. The fades hold no text. */
function PhoneForeground(props: RoomLayoutProps): ReactNode {
  const { overlay, chat, shortcuts, toolbar, lotPanel } = props;
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.foreground}>
      <LinearGradient colors={[colors.page, colors.scrim]} style={{ paddingTop: insets.top }}>
        <HeaderBar {...props} />
      </LinearGradient>
      <View style={[styles.foreground, styles.aboveChat]}>
        <LinearGradient colors={[colors.scrim, colors.transparent]} style={[styles.fade, { top: 0 }]} />
        <LinearGradient colors={[colors.transparent, colors.scrim]} style={[styles.fade, { bottom: 0 }]} />
        <View style={styles.overlay}>{overlay}</View>
      </View>
      <LinearGradient
        colors={[colors.scrim, colors.page]}
        style={[styles.bottom, { paddingBottom: Math.max(insets.bottom, EDGE) }]}
      >
        <Row gap={4} align="stretch" style={styles.chat}>
          {chat}
          <Column justify="flex-end">{shortcuts}</Column>
        </Row>
        {toolbar}
        {lotPanel}
      </LinearGradient>
    </KeyboardAvoidingView>
  );
}

/**
 * Full-screen video with everything over it on a phone; three panes on a wide screen. The video has the same position
 * in the element tree in both, so rotating a tablet or resizing a window does not reconnect it.
 */
export function RoomLayout(props: RoomLayoutProps): ReactNode {
  const isWide = useIsWide();
  return (
    <Row role="main" grow align="stretch" style={styles.page}>
      {isWide && <LotsPane {...props} />}
      <Column grow style={isWide && styles.centerPane}>
        {isWide && <HeaderBar {...props} />}
        <Column grow style={!isWide && StyleSheet.absoluteFill}>
          {props.video}
          {isWide && <View style={styles.overlay}>{props.overlay}</View>}
        </Column>
        {isWide ? <Column padding={16}>{props.lotPanel}</Column> : <PhoneForeground {...props} />}
      </Column>
      {isWide && <ChatPane {...props} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
  pane: { width: '26%', maxWidth: 400 },
  centerPane: { borderLeftWidth: 1, borderRightWidth: 1, borderColor: colors.line },
  foreground: { flex: 1, pointerEvents: 'box-none' },
  // On a short phone, two overlay cards reach into the chat.
  aboveChat: { zIndex: 1 },
  header: { minHeight: 64, paddingLeft: 4, paddingRight: EDGE },
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: FADE_HEIGHT,
    maxHeight: '100%',
    pointerEvents: 'none',
  },
  overlay: { flex: 1, gap: 8, alignItems: 'flex-end', paddingHorizontal: EDGE, pointerEvents: 'box-none' },
  bottom: { flexShrink: 1, gap: 8, paddingHorizontal: EDGE },
  chat: { height: 3 * TOUCH_TARGET, flexShrink: 1, overflow: 'hidden' },
});
