import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useUser } from '../../api/runtime';
import { SpendingLimit } from '../../features/room/spending-limit';
import { useLiveBuyerState } from '../../features/room/use-buyer-state';
import { WinList, WinsTotal } from '../../features/room/win-list';
import { useGoBack } from '../../ui/screen';
import { SheetScreen } from '../../ui/sheet';
import { QueryView, SignInPrompt, SkeletonRows } from '../../ui/states';

export function MyWinsScreen({ route }: StaticScreenProps<{ showId: string }>): ReactNode {
  const { showId } = route.params;
  const user = useUser();
  const query = useLiveBuyerState(showId);
  return (
    <SheetScreen title="My wins" onClose={useGoBack()}>
      {user ? (
        <QueryView query={query} skeleton={<SkeletonRows count={2} />}>
          {(state) => (
            <>
              <WinsTotal state={state} />
              <SpendingLimit showId={showId} state={state} />
              <WinList wins={state.wins} />
            </>
          )}
        </QueryView>
      ) : (
        <SignInPrompt title="Sign in to see your wins and set a spending limit." />
      )}
    </SheetScreen>
  );
}
