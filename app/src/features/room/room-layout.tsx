import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Row } from '../../ui/layout';
import { OfflineBanner } from '../../ui/offline-banner';
import { Heading } from '../../ui/text';
import { colors, EDGE, useIsWide } from '../../ui/theme';

interface RoomLayoutProps {
  header: ReactNode;
  video: ReactNode;
  /** Floats over the top corner of the video. */
  overlay?: ReactNode;
  /** The left pane of a wide screen. On a phone, the screen opens it as a sheet instead. */
  lots: ReactNode;
  chat: ReactNode;
  /** The chat input and the buttons around it. */
  toolbar: ReactNode;
  lotPanel: ReactNode;
}

function WideRoomLayout({
  header,
  video,
  overlay,
  lots,
  chat,
  toolbar,
  lotPanel,
}: RoomLayoutProps): ReactNode {
  return (
    <Row role="main" grow align="stretch" style={styles.page}>
      <Column style={styles.pane}>
        <Column padding={16}>
          <Heading>Lots</Heading>
        </Column>
        {lots}
      </Column>
      <Column grow style={styles.centerPane}>
        <OfflineBanner />
        <Row gap={8} style={styles.header}>
          {header}
        </Row>
        <Column grow>
          {video}
          <View style={styles.overlay}>{overlay}</View>
        </Column>
        <Column padding={16}>{lotPanel}</Column>
      </Column>
      <Column gap={12} padding={16} style={styles.pane}>
        <Heading>Chat</Heading>
        <Column grow>{chat}</Column>
        {toolbar}
      </Column>
    </Row>
  );
}

function PhoneRoomLayout({ header, video, overlay, chat, toolbar, lotPanel }: RoomLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View role="main" style={styles.page}>
      <View style={StyleSheet.absoluteFill}>{video}</View>
      <KeyboardAvoidingView behavior="padding" style={styles.foreground}>
        <LinearGradient colors={[colors.page, colors.transparent]} style={{ paddingTop: insets.top }}>
          <OfflineBanner />
          <Row gap={8} style={styles.header}>
            {header}
          </Row>
        </LinearGradient>
        <View style={styles.overlay}>{overlay}</View>
        <LinearGradient
          colors={[colors.transparent, colors.scrim, colors.page]}
          locations={[0, 0.2, 1]}
          style={[styles.bottom, { paddingBottom: Math.max(insets.bottom, EDGE) }]}
        >
          <View style={styles.chat}>{chat}</View>
          {toolbar}
          {lotPanel}
        </LinearGradient>
      </KeyboardAvoidingView>
    </View>
  );
}

/** Full-screen video with everything over it on a phone; three panes on a wide screen. */
export function RoomLayout(props: RoomLayoutProps): ReactNode {
  return useIsWide() ? <WideRoomLayout {...props} /> : <PhoneRoomLayout {...props} />;
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  pane: { width: '26%', maxWidth: 400 },
  centerPane: { borderLeftWidth: 1, borderRightWidth: 1, borderColor: colors.line },
  foreground: { flex: 1, pointerEvents: 'box-none' },
  header: { minHeight: 64, paddingLeft: 4, paddingRight: EDGE },
  overlay: { flex: 1, gap: 8, alignItems: 'flex-end', paddingHorizontal: EDGE, pointerEvents: 'box-none' },
  bottom: { flexShrink: 1, gap: 8, paddingHorizontal: EDGE },
  chat: { height: 170, flexShrink: 1 },
});
