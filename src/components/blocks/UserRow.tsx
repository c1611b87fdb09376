import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { UserSummary } from '@diwan/contract';

import { formatHandle } from '../../locale';
import { useTheme } from '../../theme';
import { Avatar } from '../atoms/Avatar';
import { Pressable } from '../atoms/Pressable';
import { Column, Row } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { UserName } from '../atoms/UserName';
import { useStyles } from './UserRow.styles';

interface UserRowProps {
  user: UserSummary;
  /** Defaults to the handle. */
  subtitle?: string;
  isFlush?: boolean;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function UserRow({
  user,
  subtitle,
  isFlush,
  trailing,
  onPress,
}: UserRowProps): ReactElement {
  const styles = useStyles();
  const { isRtl } = useTheme();
  const identity = (
    <>
      <Avatar user={user} />
      <Column isFlexible>
        <UserName user={user} />
        <Text variant="label" color="textMuted" numberOfLines={1}>
          {subtitle ?? formatHandle(user.handle, isRtl)}
        </Text>
      </Column>
    </>
  );
  return (
    <Row gap="xs" style={isFlush ? styles.flush : styles.row}>
      {onPress ? (
        <Pressable label={user.displayName} onPress={onPress} style={styles.identity}>
          {identity}
        </Pressable>
      ) : (
        <View style={styles.identity}>{identity}</View>
      )}
      {trailing}
    </Row>
  );
}
