import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useCallback, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { ContentArea, type ContentAreaProps } from './content-area';
import { Column, Row } from './layout';
import { OfflineBanner } from './offline-banner';
import { Text } from './text';
import { colors, EDGE } from './theme';

/** Goes back, or to Home when the screen was opened from a link. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(
    () => (navigation.canGoBack() ? navigation.goBack() : navigation.reset({ routes: [{ name: 'Tabs' }] })),
    [navigation],
  );
}

export function BackButton(): ReactNode {
  return <IconButton icon={ChevronLeft} label="Back" onPress={useGoBack()} />;
}

interface ScreenProps extends ContentAreaProps {
  title: string;
  /** A tab has a large title and no Back button. */
  isTab?: boolean;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Stays visible below the header; holds search and filters. */
  toolbar?: ReactNode;
  /** Uses the whole width of a wide screen, for grids and columns. */
  isFullWidth?: boolean;
}

export function Screen({
  title,
  isTab,
  actions,
  toolbar,
  isFullWidth,
  ...contentProps
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const frame = {
    maxWidth: isFullWidth ? 1200 : 720,
    paddingTop: insets.top,
    paddingBottom: isTab ? 0 : insets.bottom,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-frame.paddingBottom}
      style={styles.page}
    >
      <View role="main" style={[styles.frame, frame]}>
        <OfflineBanner />
        <Row style={[styles.header, isTab && styles.tabHeader, !actions && styles.headerWithoutActions]}>
          {!isTab && <BackButton />}
          <Text
            grow
            variant={isTab ? 'title' : 'heading'}
            role={title ? 'heading' : undefined}
            numberOfLines={1}
          >
            {title}
          </Text>
          {actions}
        </Row>
        {toolbar && (
          <Column gap={8} style={styles.toolbar}>
            {toolbar}
          </Column>
        )}
        <ContentArea {...contentProps} />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  frame: { flex: 1, width: '100%' },
  header: { minHeight: 60, paddingHorizontal: 4 },
  tabHeader: { paddingLeft: EDGE },
  headerWithoutActions: { paddingRight: EDGE },
  toolbar: { paddingHorizontal: EDGE, paddingBottom: 8 },
});
