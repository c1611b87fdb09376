import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Mountain from 'lucide-react-native/icons/mountain';

import type { Profile } from '@diwan/contract';

import {
  Avatar,
  Column,
  Pill,
  REGION_SCENES,
  Row,
  Scene,
  Skeleton,
  Text,
  UserName,
} from '../../components';
import { formatHandle, useTranslation } from '../../locale';
import { useTheme } from '../../theme';
import { HostedRoomCard } from './HostedRoomCard';
import { ProfileCounts } from './ProfileCounts';
import { AVATAR_SIZE, COVER_HEIGHT, useStyles } from './ProfileHeader.styles';

/** `children` are the buttons. */
export function ProfileHeader({
  profile,
  children,
}: PropsWithChildren<{ profile: Profile }>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isRtl } = useTheme();
  const { details } = profile;

  return (
    <Column gap="md" style={styles.header}>
      <Column>
        <View style={styles.cover}>
          <Scene name={details ? REGION_SCENES[details.region] : 'kilim'} />
          {details && (
            <Pill
              icon={Mountain}
              tone="scrim"
              label={t(`common.regions.${details.region}`)}
              style={styles.regionPill}
            />
          )}
        </View>
        <Column align="center">
          <View style={styles.avatar}>
            <Avatar user={profile} size={AVATAR_SIZE} />
          </View>
          <Row>
            <UserName user={profile} variant="heading" />
          </Row>
          <Row gap="xs" justify="center" style={styles.identityLine}>
            <Text color="textMuted">{formatHandle(profile.handle, isRtl)}</Text>
            {profile.isFollower && <Pill label={t('profile.followsYou')} />}
            {profile.requiresApproval && (
              <Pill icon={LockKeyhole} label={t('people.followersOnly')} />
            )}
          </Row>
        </Column>
      </Column>
      {details && <ProfileCounts userId={profile.id} details={details} />}
      {children}
      {details?.hostedRoom && <HostedRoomCard room={details.hostedRoom} />}
    </Column>
  );
}

export function ProfileSkeleton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { radius, size } = useTheme();
  return (
    <Column role="progressbar" aria-label={t('common.loading')} gap="lg" style={styles.header}>
      <Column align="center">
        <Skeleton height={COVER_HEIGHT} radius={radius.card} />
        <View style={styles.avatar}>
          <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} />
        </View>
        <Column gap="xs" align="center">
          <Skeleton width={140} height={22} />
          <Skeleton width={90} height={14} />
        </Column>
      </Column>
      <Row justify="space-around">
        <Skeleton width={56} height={36} radius={10} />
        <Skeleton width={56} height={36} radius={10} />
        <Skeleton width={56} height={36} radius={10} />
      </Row>
      <Skeleton height={size.touchTarget} />
    </Column>
  );
}
