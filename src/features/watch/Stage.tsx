import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';

import { Button, Column, Icon, Text, type ButtonProps } from '../../components';
import { useTheme } from '../../theme';
import { useStyles } from './WatchPlayer.styles';

const ASPECT_RATIO = 16 / 9;
/** On a short phone the picture shrinks, so that the seats and the chat stay on screen. */
const MAX_SHARE_OF_WINDOW_HEIGHT = 0.25;
const MIN_HEIGHT_FOR_ICON = 190;

function useStageHeight(): number {
  const { width, height } = useWindowDimensions();
  const { spacing } = useTheme();
  return Math.min((width - 2 * spacing.md) / ASPECT_RATIO, height * MAX_SHARE_OF_WINDOW_HEIGHT);
}

/** The picture area of the card. */
export function Stage({ children }: PropsWithChildren): ReactElement {
  return <View style={[useStyles().stage, { height: useStageHeight() }]}>{children}</View>;
}

interface StageMessageProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function StageMessage({ icon, title, message, action }: StageMessageProps): ReactElement {
  const styles = useStyles();
  const { color } = useTheme();
  const hasSpaceForIcon = useStageHeight() >= MIN_HEIGHT_FOR_ICON;
  return (
    <Stage>
      <LinearGradient colors={[color.accentSoft, color.surface]} style={StyleSheet.absoluteFill} />
      <ScrollView nestedScrollEnabled contentContainerStyle={styles.message}>
        <Column gap="xxs" align="center">
          {hasSpaceForIcon && <Icon icon={icon} size={28} color="accent" />}
          <Text weight="bold" align="center">
            {title}
          </Text>
          <Text variant="caption" color="textMuted" align="center">
            {message}
          </Text>
        </Column>
        {action && (
          <Column align="center">
            <Button size="small" {...action} />
          </Column>
        )}
      </ScrollView>
    </Stage>
  );
}
