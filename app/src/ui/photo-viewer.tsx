import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Row } from './layout';
import { ModalLayer } from './modal-layer';
import { Photo } from './photo';
import { Text } from './text';
import { colors } from './theme';
import { Touchable } from './touchable';
import { Zoomable } from './zoomable';

interface PhotoSetProps {
  urls: string[];
  name: string;
  initialIndex?: number;
}

function PhotoViewer({
  urls,
  name,
  initialIndex = 0,
  onClose,
}: PhotoSetProps & { onClose: () => void }): ReactNode {
  const [index, setIndex] = useState(initialIndex);
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer label={name} onClose={onClose}>
      <View style={styles.page}>
        <Zoomable key={index}>
          <Photo url={urls[index] ?? null} name={name} size="full" style={styles.page} />
        </Zoomable>
        <Row style={[styles.controls, { top: insets.top + 8 }]}>
          {urls.length > 1 && (
            <>
              <IconButton
                icon={ChevronLeft}
                label="Previous photo"
                disabled={index === 0}
                onPress={() => setIndex(index - 1)}
              />
              <Text variant="captionStrong" isNumeric>{`${index + 1} of ${urls.length}`}</Text>
              <IconButton
                icon={ChevronRight}
                label="Next photo"
                disabled={index === urls.length - 1}
                onPress={() => setIndex(index + 1)}
              />
            </>
          )}
          <IconButton icon={X} label="Close photo" onPress={onClose} />
        </Row>
      </View>
    </ModalLayer>
  );
}

/** Makes `children` open `urls` full screen, with zoom. Without photos it is inert. */
export function PhotoViewerButton({
  children,
  ...photoSet
}: PhotoSetProps & { children: ReactNode }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (photoSet.urls.length === 0) return children;
  return (
    <>
      <Touchable aria-label={`View photo of ${photoSet.name}`} onPress={() => setIsOpen(true)}>
        {children}
      </Touchable>
      {isOpen && <PhotoViewer {...photoSet} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  controls: { position: 'absolute', right: 8, borderRadius: 22, backgroundColor: colors.scrim },
});
