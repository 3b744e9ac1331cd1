import { createContext, useContext, useLayoutEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ConfirmHost } from './confirm';
import { Column } from './layout';
import { EDGE } from './theme';

export interface ContentAreaProps {
  /** Stays visible below the content and above the keyboard; holds the main action. */
  footer?: ReactNode;
  /** For content that scrolls by itself, such as `PagedList`. It then gets no padding. */
  holdsList?: boolean;
  children: ReactNode;
}

const NestedFooterContext = createContext<((footer: ReactNode) => void) | null>(null);

/** For a form too deep inside its screen or sheet to pass `footer`: renders `children` there instead. */
export function NestedFooter({ children }: { children: ReactNode }): null {
  const setFooter = useContext(NestedFooterContext);
  useLayoutEffect(() => {
    setFooter?.(children);
    return () => setFooter?.(null);
  }, [setFooter, children]);
  return null;
}

/** What a screen and a sheet have below their header. */
export function ContentArea({ footer, holdsList, children }: ContentAreaProps): ReactNode {
  const [nestedFooter, setNestedFooter] = useState<ReactNode>(null);
  const visibleFooter = nestedFooter ?? footer;
  return (
    <NestedFooterContext value={setNestedFooter}>
      {holdsList ? (
        <Column grow>{children}</Column>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, Boolean(visibleFooter) && styles.contentAboveFooter]}
        >
          {children}
        </ScrollView>
      )}
      {visibleFooter && (
        <Column gap={8} padding={16}>
          {visibleFooter}
        </Column>
      )}
      <ConfirmHost />
    </NestedFooterContext>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: EDGE, paddingTop: 4, gap: 16 },
  contentAboveFooter: { paddingBottom: 0 },
});
