import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Share2 from 'lucide-react-native/icons/share-2';
import UserMinus from 'lucide-react-native/icons/user-minus';

import type { Person } from '@diwan/contract';

import { ActionSheet, IconButton, useSheet } from '../../components';
import { useTranslation } from '../../locale';
import { useBlockUser, useRemoveFollower } from '../people';
import { useShareProfile } from './useShareProfile';

export function ProfileMenu({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useSheet();
  const shareProfile = useShareProfile();
  const removeFollower = useRemoveFollower();
  const blockUser = useBlockUser();

  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.more')} onPress={() => sheet.open()} />
      <ActionSheet
        {...sheet.props}
        actions={[
          { icon: Share2, label: t('common.share'), onPress: () => shareProfile(person) },
          person.isFollower && {
            icon: UserMinus,
            label: t('people.removeFollower.action'),
            onPress: () => removeFollower(person),
          },
          {
            icon: Flag,
            label: t('common.report'),
            onPress: () =>
              navigation.navigate('Report', { targetType: 'user', targetId: person.id }),
          },
          {
            icon: Ban,
            label: t('common.block'),
            isDestructive: true,
            onPress: () => blockUser(person),
          },
        ]}
      />
    </>
  );
}
