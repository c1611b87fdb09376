import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { UserSummary } from '@diwan/contract';

import { useTheme } from '../../theme';
import { Avatar } from './Avatar';
import { Row } from './Stack';

/** Overlapping avatars, without frames. */
export function AvatarStack({ users, size }: { users: UserSummary[]; size: number }): ReactElement {
  const theme = useTheme();
  const outline = { padding: 1.5, borderRadius: size, backgroundColor: theme.color.scrim };
  return (
    <Row>
      {users.map((user, index) => (
        <View key={user.id} style={[outline, index > 0 && { marginStart: -size * 0.3 }]}>
          <Avatar user={user} size={size} isFrameHidden />
        </View>
      ))}
    </Row>
  );
}
