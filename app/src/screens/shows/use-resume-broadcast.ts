import { showEndpoints } from '@lca/contract/shows';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useRuntime } from '../../api/runtime';
import { useCameraShowId } from '../../features/video/camera-role';

/** Returns a host whose app has restarted to the show that this device was filming. Acts once per start. */
export function useResumeBroadcast(): void {
  const { api } = useRuntime();
  const navigation = useNavigation();
  const [showId] = useCameraShowId();
  const hasChecked = useRef(false);

  useEffect(() => {
    if (hasChecked.current || showId === undefined) return;
    hasChecked.current = true;
    if (showId === null) return;
    api.call(showEndpoints.getShow, { params: { id: showId }, query: { lots: 'current' } }).then(
      ({ status }) => {
        if (status === 'live' && navigation.isFocused()) navigation.navigate('Show', { showId });
      },
      // Without an answer the host still finds the show on the Sell tab.
      () => undefined,
    );
  }, [api, navigation, showId]);
}
