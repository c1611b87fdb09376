import type { ReactElement } from 'react';
import { View } from 'react-native';

import Check from 'lucide-react-native/icons/check';

import type { RoomBackground } from '@diwan/contract';

import { Icon } from '../atoms/Icon';
import { Pressable, type PressableProps } from '../atoms/Pressable';
import { Scene } from '../atoms/Scene';
import { useStyles } from './SceneOption.styles';

/** A radio button that shows an illustration. */
export function SceneOption({
  scene,
  isSelected,
  style,
  children,
  ...props
}: PressableProps & { scene: RoomBackground; isSelected: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      {...props}
      role="radio"
      aria-checked={isSelected}
      style={[styles.ring, isSelected && styles.ringSelected, style]}
    >
      <View style={styles.tile}>
        <Scene name={scene} />
        {children}
        {isSelected && (
          <View style={styles.check}>
            <Icon icon={Check} size={16} color="onAccent" />
          </View>
        )}
      </View>
    </Pressable>
  );
}
