import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';

import type { UserSummary } from '@diwan/contract';

import { getMediaSource } from '../../api';
import { THEME_GRADIENTS, type Gradient } from '../../theme';
import { useStyles } from './Avatar.styles';
import { FRAME_IMAGES } from './frameImages';
import { Text } from './Text';

/** A frame's view box is 100 wide around an avatar 72 wide. */
export const FRAME_SCALE = 100 / 72;
const MAX_THUMBNAIL_SIZE = 64;

export interface AvatarProps {
  user: Pick<UserSummary, 'id' | 'displayName' | 'avatarUrl' | 'equippedFrameId'>;
  /** The photo's diameter. A frame extends past it by a fifth on each side. */
  size?: number;
  isFrameHidden?: boolean;
  /** A photo on the device, shown in place of `user.avatarUrl`. */
  localUri?: string;
}

export function getUserGradient(userId: string): Gradient {
  const checksum = Array.from(userId).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return THEME_GRADIENTS[checksum % THEME_GRADIENTS.length] as Gradient;
}

export const Avatar = memo(function Avatar({
  user,
  size = 44,
  isFrameHidden,
  localUri,
}: AvatarProps): ReactElement {
  const styles = useStyles();
  const { avatarUrl, equippedFrameId } = user;
  const initial = /[\p{L}\p{N}]/u.exec(user.displayName)?.[0].toUpperCase();
  const frameSize = size * FRAME_SCALE;
  const frameOffset = (size - frameSize) / 2;
  const photoSource = useMemo(() => {
    if (localUri) return { uri: localUri };
    return avatarUrl
      ? getMediaSource(avatarUrl, size > MAX_THUMBNAIL_SIZE ? 'full' : 'thumbnail')
      : null;
  }, [avatarUrl, localUri, size]);

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <LinearGradient
        colors={getUserGradient(user.id)}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.circle}
      >
        <Text
          weight="bold"
          color="onArt"
          align="center"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.7 }}
        >
          {initial}
        </Text>
        {photoSource && (
          <Image
            source={photoSource}
            recyclingKey={user.id}
            transition={150}
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
        )}
      </LinearGradient>
      {equippedFrameId && !isFrameHidden && (
        <Image
          source={FRAME_IMAGES[equippedFrameId]}
          accessibilityLabel=""
          style={[
            styles.frame,
            { width: frameSize, height: frameSize, top: frameOffset, start: frameOffset },
          ]}
        />
      )}
    </View>
  );
});
