import type { ReactElement } from 'react';

import { Pressable, Text, type PressableProps } from '../../../components';
import { useStyles } from './ActionTile.styles';

/** A labelled square button. Its child is the picture. */
export function ActionTile({ children, style, ...props }: PressableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable {...props} style={[styles.tile, style]}>
      {children}
      <Text variant="caption" weight="medium" align="center">
        {props.label}
      </Text>
    </Pressable>
  );
}
