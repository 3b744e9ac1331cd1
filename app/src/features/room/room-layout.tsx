import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Row } from '../../ui/layout';
import { OfflineBanner } from '../../ui/offline-banner';
import { Heading } from '../../ui/text';
import { colors, EDGE, RADIUS, TOUCH_TARGET, useIsLandscapePhone, useIsWide } from '../../ui/theme';

const FADE_HEIGHT = 12;

interface RoomLayoutProps {
  header: ReactNode;
  video: ReactNode;
  /** Floats over the top corner of the video. */
  overlay?: ReactNode;
  /** The left pane of a wide screen. On a phone, the screen opens it as a sheet instead. */
  lots: ReactNode;
  chat: ReactNode;
  /** `RoomShortcut`s: up to three beside the chat on a phone, and any number below it on a wide screen. */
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

function ControlsPane({ toolbar, lotPanel }: RoomLayoutProps): ReactNode {
  return (
    <View style={styles.controlsPane}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.controlsPaneContent}>
        {toolbar}
        {lotPanel}
      </ScrollView>
    </View>
  );
}

function BottomControls({ toolbar, lotPanel }: RoomLayoutProps): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, EDGE);
  return (
    <>
      <LinearGradient colors={[colors.transparent, colors.scrim]} style={styles.fade} />
      <LinearGradient colors={[colors.scrim, colors.page]} style={[styles.bottom, { paddingBottom }]}>
        {toolbar}
        {lotPanel}
      </LinearGradient>
    </>
  );
}

/**
 * All text sits on at least the full scrim, which keeps it readable over white video. Between the header and the
 * controls, only the chat's messages and the shortcuts have one.
 */
function PhoneForeground(props: RoomLayoutProps): ReactNode {
  const { overlay, chat, shortcuts } = props;
  const insets = useSafeAreaInsets();
  const isLandscapePhone = useIsLandscapePhone();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.foreground}>
      <LinearGradient colors={[colors.page, colors.scrim]} style={{ paddingTop: insets.top }}>
        <HeaderBar {...props} />
      </LinearGradient>
      <View style={[styles.foreground, styles.aboveChat]}>
        <LinearGradient colors={[colors.scrim, colors.transparent]} style={[styles.fade, styles.topFade]} />
        <View style={styles.overlay}>{overlay}</View>
      </View>
      <Row gap={4} align="stretch" style={[styles.chat, isLandscapePhone && styles.landscapeChat]}>
        {chat}
        {shortcuts && <Column style={styles.shortcuts}>{shortcuts}</Column>}
      </Row>
      {!isLandscapePhone && <BottomControls {...props} />}
    </KeyboardAvoidingView>
  );
}

/**
 * Full-screen video with everything over it on a phone, two panes on a phone in landscape, and three on a wide screen.
 * The video has the same position in the element tree in each, so rotating or resizing does not reconnect it.
 */
export function RoomLayout(props: RoomLayoutProps): ReactNode {
  const isWide = useIsWide();
  const isLandscapePhone = useIsLandscapePhone();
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
      {isLandscapePhone && <ControlsPane {...props} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
  pane: { width: '26%', maxWidth: 400 },
  centerPane: { borderLeftWidth: 1, borderRightWidth: 1, borderColor: colors.line },
  controlsPane: { width: '50%', maxWidth: 376 },
  controlsPaneContent: { flexGrow: 1, justifyContent: 'flex-end', gap: 8, padding: EDGE },
  foreground: { flex: 1, pointerEvents: 'box-none' },
  // On a short phone, two overlay cards reach into the chat.
  aboveChat: { zIndex: 1 },
  header: { minHeight: 64, paddingLeft: 4, paddingRight: EDGE },
  fade: { height: FADE_HEIGHT, pointerEvents: 'none' },
  topFade: { position: 'absolute', top: 0, left: 0, right: 0, maxHeight: '100%' },
  overlay: { flex: 1, gap: 8, alignItems: 'flex-end', paddingHorizontal: EDGE, pointerEvents: 'box-none' },
  bottom: { gap: 8, paddingHorizontal: EDGE },
  chat: { height: 3 * TOUCH_TARGET, flexShrink: 1, paddingHorizontal: EDGE, overflow: 'hidden' },
  landscapeChat: { marginBottom: EDGE },
  shortcuts: {
    alignSelf: 'flex-end',
    paddingHorizontal: 4,
    borderRadius: RADIUS,
    backgroundColor: colors.scrim,
  },
});
