import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import type { ProfileDetails } from '@diwan/contract';

import { Pressable, Row, Text } from '../../components';
import { formatNumber, useTranslation } from '../../locale';
import { useStyles } from './ProfileHeader.styles';

interface CountProps {
  count: number;
  label: string;
  onPress?: () => void;
}

function Count({ count, label, onPress }: CountProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      <Text variant="subheading">{formatNumber(count)}</Text>
      <Text variant="label" color="textMuted" align="center">
        {label}
      </Text>
    </>
  );
  if (!onPress) return <View style={styles.count}>{content}</View>;
  return (
    <Pressable label={`${label}: ${formatNumber(count)}`} onPress={onPress} style={styles.count}>
      {content}
    </Pressable>
  );
}

export function ProfileCounts({
  userId,
  details,
}: {
  userId: string;
  details: ProfileDetails;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row align="flex-start">
      <Count count={details.postCount} label={t('profile.posts')} />
      <Count
        count={details.followerCount}
        label={t('people.relations.followers')}
        onPress={() => navigation.navigate('FollowList', { userId, relation: 'followers' })}
      />
      <Count
        count={details.followingCount}
        label={t('people.relations.following')}
        onPress={() => navigation.navigate('FollowList', { userId, relation: 'following' })}
      />
    </Row>
  );
}
