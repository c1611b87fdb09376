import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';

import type { Profile } from '@diwan/contract';

import { Button, EmptyState, Row } from '../../components';
import { useTranslation } from '../../locale';
import { useAccount } from '../../store';
import { FollowButton } from '../people';
import { AuthorPostList } from '../posts';
import { OwnProfileActions } from './OwnProfileActions';
import { ProfileHeader } from './ProfileHeader';
import { useStyles } from './ProfileHeader.styles';
import { refetchProfile } from './useProfileQuery';

function VisitorActions({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Row gap="xs" align="stretch">
      <FollowButton userId={profile.id} person={profile} style={styles.button} />
      <Button
        label={t('people.message')}
        tone="secondary"
        size="small"
        style={styles.button}
        onPress={() => navigation.navigate('Conversation', { userId: profile.id })}
      />
    </Row>
  );
}

export function ProfileContent({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const isOwn = useAccount().id === profile.id;
  const header = (
    <ProfileHeader profile={profile}>
      {isOwn ? <OwnProfileActions /> : <VisitorActions profile={profile} />}
    </ProfileHeader>
  );

  if (profile.details)
    return (
      <AuthorPostList
        authorId={profile.id}
        header={header}
        onRefresh={() => refetchProfile(profile.id)}
      />
    );
  return (
    <ScrollView>
      {header}
      <EmptyState
        icon={LockKeyhole}
        title={t('profile.locked.title')}
        message={t(
          profile.followStatus === 'requested'
            ? 'profile.locked.requested'
            : 'profile.locked.message',
        )}
      />
    </ScrollView>
  );
}
