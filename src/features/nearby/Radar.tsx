import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { UserSummary } from '@diwan/contract';

import { Avatar, REGION_SCENES, Scene } from '../../components';
import { useOwnProfile } from '../../store';
import { useStyles } from './nearby.styles';

const RING_DIAMETERS = [340, 236, 132];
/** Fixed offsets from the centre, innermost first. They say nothing of a member's direction. */
const MEMBER_SLOTS = [
  { x: 58, y: -34, size: 36 },
  { x: -60, y: 30, size: 36 },
  { x: -104, y: -52, size: 32 },
  { x: 108, y: 48, size: 32 },
  { x: 116, y: -58, size: 26 },
  { x: -118, y: 62, size: 26 },
];

/** An illustration: the member on their region's scene, ringed by the nearest `users`. */
export function Radar({ users = [] }: { users?: UserSummary[] }): ReactElement {
  const styles = useStyles();
  const profile = useOwnProfile();
  return (
    <View aria-hidden style={styles.radar}>
      <Scene name={REGION_SCENES[profile.region]} />
      <View style={styles.radarScrim} />
      {RING_DIAMETERS.map(diameter => (
        <View key={diameter} style={[styles.radarRing, { width: diameter, height: diameter }]} />
      ))}
      {MEMBER_SLOTS.map(({ x, y, size }, index) => {
        const user = users[index];
        const transform = [{ translateX: x }, { translateY: y }];
        return (
          user && (
            <View key={user.id} style={[styles.radarAvatar, styles.radarMember, { transform }]}>
              <Avatar user={user} size={size} isFrameHidden />
            </View>
          )
        );
      })}
      <View style={styles.radarAvatar}>
        <Avatar user={profile} size={56} />
      </View>
    </View>
  );
}
