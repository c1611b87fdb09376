import { useState, type ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

import { Image, type ImageProps, type ImageSource } from 'expo-image';
import Animated, {
  useAnimatedStyle,
  type AnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import { Button, Column, Text } from '../../components';
import { useTranslation } from '../../locale';
import { useTheme } from '../../theme';
import { useStyles } from './PhotoViewer.styles';

interface PhotoPageProps extends Pick<ImageProps, 'cachePolicy'> {
  source: ImageSource;
  label: string;
  index: number;
  isCurrent: boolean;
  position: SharedValue<number>;
  zoomStyle: AnimatedStyle<ViewStyle>;
  onLoad: (aspectRatio: number) => void;
}

export function PhotoPage({
  source,
  label,
  cachePolicy,
  index,
  isCurrent,
  position,
  zoomStyle,
  onLoad,
}: PhotoPageProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { color, isRtl } = useTheme();
  const { width } = useWindowDimensions();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const pageStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * (isRtl ? -width : width) }],
  }));

  return (
    <Animated.View aria-hidden={!isCurrent} style={[styles.page, pageStyle]}>
      {status === 'loading' && (
        <View style={styles.centered}>
          <ActivityIndicator aria-label={t('common.loading')} size="large" color={color.onArt} />
        </View>
      )}
      {status === 'failed' ? (
        <Column gap="md" style={styles.centered}>
          <Text color="onArt">{t('common.loadFailed')}</Text>
          <Button
            label={t('common.retry')}
            tone="glass"
            size="small"
            onPress={() => setStatus('loading')}
          />
        </Column>
      ) : (
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            source={source}
            accessibilityLabel={label}
            cachePolicy={cachePolicy}
            contentFit="contain"
            allowDownscaling={false}
            onLoad={event => {
              setStatus('loaded');
              onLoad(event.source.width / event.source.height);
            }}
            onError={() => setStatus('failed')}
            style={styles.photo}
          />
        </Animated.View>
      )}
    </Animated.View>
  );
}
