import { ApiError } from '@lca/contract/errors';
import { TabActions, useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import User from 'lucide-react-native/icons/user';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Button } from './button';
import { Column, Row } from './layout';
import { useGoBack } from './screen';
import { Text } from './text';
import { colors, RADIUS } from './theme';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** What to do next. */
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function EmptyState({ icon: Icon, title, message, action, children }: EmptyStateProps): ReactNode {
  return (
    <Column gap={12} padding={32} align="center">
      <View style={styles.iconCircle}>
        <Icon size={26} color={colors.muted} />
      </View>
      <Text variant="label" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button isCompact variant="light" {...action} />}
      {children}
    </Column>
  );
}

/** Stands in for content that needs an account. Signing in returns to the same screen, or to Home with `leadsHome`. */
export function SignInPrompt({ title, leadsHome }: { title: string; leadsHome?: boolean }): ReactNode {
  const navigation = useNavigation();
  function openSheet(name: 'SignUp' | 'SignIn'): void {
    if (leadsHome) navigation.dispatch(TabActions.jumpTo('Home'));
    navigation.navigate(name);
  }
  return (
    <EmptyState icon={User} title={title}>
      <Row gap={8}>
        <Button label="Sign up" onPress={() => openSheet('SignUp')} />
        <Button variant="secondary" label="Sign in" onPress={() => openSheet('SignIn')} />
      </Row>
    </EmptyState>
  );
}

/** A placeholder block in the shape of what is loading. */
export function Skeleton(shape: Pick<ViewStyle, 'width' | 'height' | 'aspectRatio' | 'flex'>): ReactNode {
  return <View testID="skeleton" style={[styles.skeleton, shape]} />;
}

export function SkeletonRows({ count = 5 }: { count?: number }): ReactNode {
  return (
    <Column gap={16} role="progressbar" aria-label="Loading" style={styles.skeletonRows}>
      {Array.from({ length: count }, (_, index) => (
        <Row key={index} gap={12}>
          <Skeleton width={44} height={60} />
          <Column grow gap={8}>
            <Skeleton width="70%" height={14} />
            <Skeleton width="40%" height={12} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

export type QueryStatus = Pick<UseQueryResult, 'error' | 'isPaused'> & { refetch: () => Promise<unknown> };

/** The id in a link is malformed, or its subject is private or gone. A retry would get the same answer. */
const PERMANENT_STATUSES = [400, 403, 404];

function MissingContent({ error }: { error: ApiError }): ReactNode {
  const title = error.status === 400 ? "This link isn't valid." : error.message;
  return <EmptyState icon={SearchX} title={title} action={{ label: 'Go back', onPress: useGoBack() }} />;
}

/** What a query without data shows: offline, failed or loading. */
export function QueryPlaceholder({
  query,
  skeleton = <SkeletonRows />,
}: {
  query: QueryStatus;
  skeleton?: ReactNode;
}): ReactNode {
  if (query.isPaused)
    return (
      <EmptyState icon={WifiOff} title="You're offline" message="This will load when you're back online." />
    );
  if (query.error instanceof ApiError && PERMANENT_STATUSES.includes(query.error.status))
    return <MissingContent error={query.error} />;
  if (query.error)
    return (
      <EmptyState
        icon={CircleAlert}
        title={query.error.message}
        action={{ label: 'Retry', onPress: () => void query.refetch() }}
      />
    );
  return skeleton;
}

interface QueryViewProps<Data> {
  query: QueryStatus & { data: Data | undefined };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, cached or fresh, and otherwise its placeholder. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  return query.data === undefined ? (
    <QueryPlaceholder query={query} skeleton={skeleton} />
  ) : (
    children(query.data)
  );
}

const styles = StyleSheet.create({
  iconCircle: { padding: 16, borderRadius: 32, backgroundColor: colors.raised },
  message: { maxWidth: 360 },
  skeleton: { borderRadius: RADIUS / 2, backgroundColor: colors.raised },
  skeletonRows: { paddingVertical: 8 },
});
