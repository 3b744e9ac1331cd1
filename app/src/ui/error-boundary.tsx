import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { Button } from './button';
import { Column } from './layout';
import { useGoBack } from './screen';
import { EmptyState } from './states';
import { colors } from './theme';

function ScreenFailure({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <Column role="main" grow justify="center" style={{ backgroundColor: colors.page }}>
      <EmptyState
        icon={CircleAlert}
        title="Something went wrong on this screen"
        message="Bids and purchases that you've already made still stand."
        action={{ label: 'Try again', onPress: onRetry }}
      >
        <Button isCompact variant="secondary" label="Go back" onPress={useGoBack()} />
      </EmptyState>
    </Column>
  );
}

/** Confines a rendering error to its screen. Uncaught, it would terminate the app on a phone. */
export class ScreenErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return <ScreenFailure onRetry={() => this.setState({ hasFailed: false })} />;
  }
}
