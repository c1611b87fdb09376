import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';

import type { MemberAction, ReviewMember } from '@diwan/contract';

import { ActionSheet, type SheetAction, type SheetProps } from '../../../components';
import { useTranslation } from '../../../locale';
import { ACTION_ICONS } from './actionIcons';
import { useMemberAction } from './staffActions';

export function MemberSheet({
  member,
  ...sheetProps
}: SheetProps & { member: ReviewMember }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const applyAction = useMemberAction();

  const buildAction = (action: MemberAction): SheetAction => ({
    icon: ACTION_ICONS[action],
    label: t(`safety.review.actions.${action}`),
    isDestructive: action === 'suspend',
    onPress: () => applyAction(member, action),
  });

  return (
    <ActionSheet
      {...sheetProps}
      title={member.displayName}
      actions={[
        {
          icon: UserRound,
          label: t('safety.review.viewProfile'),
          onPress: () => navigation.navigate('Profile', { userId: member.id }),
        },
        buildAction(member.verified ? 'revoke' : 'verify'),
        member.status === 'suspended'
          ? buildAction('lift')
          : member.role !== 'staff' && buildAction('suspend'),
      ]}
    />
  );
}
