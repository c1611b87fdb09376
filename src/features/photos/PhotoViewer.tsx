import { useState, type ReactElement } from 'react';
import { Modal, View } from 'react-native';

import type { ImageProps, ImageSource } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Pill, Row } from '../../components';
import { useTranslation } from '../../locale';
import { useTheme } from '../../theme';
import { PhotoPage } from './PhotoPage';
import { useStyles } from './PhotoViewer.styles';
import { usePhotoGestures } from './usePhotoGestures';

interface PhotoViewerProps extends Pick<ImageProps, 'cachePolicy'> {
  sources: ImageSource[];
  initialIndex: number;
  isOpen: boolean;
  onClose: () => void;
}

function PhotoPager({
  sources,
  initialIndex,
  cachePolicy,
  onClose,
}: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const [aspectRatios, setAspectRatios] = useState<Record<number, number>>({});
  const { gesture, position, zoomStyle, backdropStyle, showPhoto } = usePhotoGestures({
    index,
    photoCount: sources.length,
    aspectRatio: aspectRatios[index],
    onIndexChange: setIndex,
    onDismiss: onClose,
  });
  const describePhoto = (photoIndex: number): string =>
    t('posts.photos.position', { position: photoIndex + 1, total: sources.length });

  return (
    // Android draws a modal in a window of its own, outside the app's gesture root.
    <GestureHandlerRootView style={styles.fill}>
      <StatusBar style="light" />
      <Animated.View style={[styles.backdrop, backdropStyle]} />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.stage}>
          {sources.map(
            (source, pageIndex) =>
              Math.abs(pageIndex - index) <= 1 && (
                <PhotoPage
                  key={pageIndex}
                  source={source}
                  label={describePhoto(pageIndex)}
                  cachePolicy={cachePolicy}
                  index={pageIndex}
                  isCurrent={pageIndex === index}
                  position={position}
                  zoomStyle={zoomStyle}
                  onLoad={ratio => setAspectRatios(ratios => ({ ...ratios, [pageIndex]: ratio }))}
                />
              ),
          )}
        </View>
      </GestureDetector>
      <Row style={[styles.bar, { top: insets.top + spacing.xs }]}>
        <IconButton icon={X} tone="scrim" label={t('common.close')} onPress={onClose} />
      </Row>
      {sources.length > 1 && (
        <Row gap="md" justify="center" style={[styles.bar, { bottom: insets.bottom + spacing.md }]}>
          <IconButton
            icon={ChevronLeft}
            isDirectional
            tone="scrim"
            label={t('posts.photos.previous')}
            disabled={index === 0}
            onPress={() => showPhoto(index - 1)}
          />
          <Pill label={describePhoto(index)} tone="scrim" style={styles.counter} />
          <IconButton
            icon={ChevronRight}
            isDirectional
            tone="scrim"
            label={t('posts.photos.next')}
            disabled={index === sources.length - 1}
            onPress={() => showPhoto(index + 1)}
          />
        </Row>
      )}
    </GestureHandlerRootView>
  );
}

/** Shows photos on the full screen. It starts at `initialIndex` each time that it opens. */
export function PhotoViewer(props: PhotoViewerProps): ReactElement | null {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  if (!props.isOpen) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={t('posts.photos.title')}
      onRequestClose={props.onClose}
    >
      <PhotoPager {...props} />
    </Modal>
  );
}
