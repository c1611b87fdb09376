import type { PropsWithChildren, ReactElement } from 'react';

import { Pressable, Text } from '../../components';
import { useStyles } from './PlayScreen.styles';

interface GameTileProps extends PropsWithChildren {
  title: string;
  tagline: string;
  onPress: () => void;
}

/** `children` is the art behind the text. */
export function GameTile({ title, tagline, onPress, children }: GameTileProps): ReactElement {
  return (
    <Pressable label={title} accessibilityHint={tagline} onPress={onPress} style={useStyles().tile}>
      {children}
      <Text variant="subheading" color="onArt">
        {title}
      </Text>
      <Text variant="label" color="onArt">
        {tagline}
      </Text>
    </Pressable>
  );
}
