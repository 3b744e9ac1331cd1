import { createContext, useContext, useEffect, useId, useState, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { createStore, useStore } from 'zustand';
import { DoubleTapGuard } from './double-tap-guard';

/** Oldest first. */
const openLayersStore = createStore<{ layerIds: string[] }>(() => ({ layerIds: [] }));

/** In a browser, a modal that animates leaves the focus to the one beneath. iOS cannot present one while another animates. */
const ANIMATION_TYPE = Platform.OS === 'android' ? 'fade' : 'none';

const IsPresentedContext = createContext(true);

/** False while the enclosing modal is still opening, and cannot hold the focus yet. */
export function useIsPresented(): boolean {
  return useContext(IsPresentedContext);
}

function useIsCovered(): boolean {
  const layerId = useId();
  useEffect(() => {
    openLayersStore.setState(({ layerIds }) => ({ layerIds: [...layerIds, layerId] }));
    return () =>
      openLayersStore.setState(({ layerIds }) => ({ layerIds: layerIds.filter((id) => id !== layerId) }));
  }, [layerId]);
  return useStore(openLayersStore, ({ layerIds }) => layerIds.slice(0, -1).includes(layerId));
}

interface ModalLayerProps {
  /** Read by screen readers. */
  label: string;
  /** Runs on Android's Back and on Escape. */
  onClose: () => void;
  children: ReactNode;
}

/** Fills the window, above every screen. Mount it to open it. */
export function ModalLayer({ label, onClose, children }: ModalLayerProps): ReactNode {
  const [isPresented, setIsPresented] = useState(false);
  const isCovered = useIsCovered();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={ANIMATION_TYPE}
      aria-label={label}
      aria-hidden={isCovered}
      onShow={() => setIsPresented(true)}
      onRequestClose={onClose}
    >
      <IsPresentedContext value={isPresented}>{children}</IsPresentedContext>
      <DoubleTapGuard />
    </Modal>
  );
}
