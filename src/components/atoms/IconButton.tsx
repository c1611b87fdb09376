import type { ReactElement } from 'react';

import { useTheme } from '../../theme';
import { CONTROL_TONES, type ControlTone } from './controlTones';
import { CountBadge } from './CountBadge';
import { Icon, type IconProps } from './Icon';
import { useStyles } from './IconButton.styles';
import { Pressable, type PressableProps } from './Pressable';

export interface IconButtonProps extends Omit<PressableProps, 'children'>, Omit<IconProps, 'size'> {
  tone?: ControlTone;
  /** The diameter, at least 44. */
  size?: number;
  badgeCount?: number;
}

export function IconButton({
  icon,
  color,
  isFilled,
  isDirectional,
  tone = 'secondary',
  size = 44,
  badgeCount = 0,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const { fill, content } = CONTROL_TONES[tone];

  return (
    <Pressable
      {...props}
      style={[
        styles.button,
        { width: size, height: size },
        fill && { backgroundColor: theme.color[fill] },
        style,
      ]}
    >
      <Icon
        icon={icon}
        color={color ?? content}
        isFilled={isFilled}
        isDirectional={isDirectional}
      />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Pressable>
  );
}
