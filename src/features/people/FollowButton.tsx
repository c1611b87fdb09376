import type { ReactElement } from 'react';

import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';

import { peopleRoutes, type Person } from '@diwan/contract';

import { useApiQuery } from '../../api';
import { Button, playTapHaptic, useConfirm, type ButtonProps } from '../../components';
import { useTranslation } from '../../locale';
import { useAccount } from '../../store';
import { changeFollowStatus, useFollowStatus } from './following';

type Appearance = Pick<ButtonProps, 'size' | 'style'>;

function LoadedFollowButton({ person, ...props }: Appearance & { person: Person }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const status = useFollowStatus(person);
  const labelKey = status === 'none' && person.isFollower ? 'followBack' : status;

  async function toggleFollow(): Promise<void> {
    if (status === 'none') {
      playTapHaptic();
      return changeFollowStatus(person.id, person.requiresApproval ? 'requested' : 'following');
    }
    if (status === 'following' && person.requiresApproval) {
      const isConfirmed = await confirm({
        icon: LockKeyhole,
        title: t('people.unfollow.title', { name: person.displayName }),
        message: t('people.unfollow.message'),
        confirmLabel: t('people.unfollow.confirm'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    return changeFollowStatus(person.id, 'none');
  }

  return (
    <Button
      {...props}
      label={t(`people.followButton.${labelKey}`)}
      accessibilityHint={person.displayName}
      tone={status === 'none' ? 'primary' : 'secondary'}
      onPress={toggleFollow}
    />
  );
}

interface FollowButtonProps extends Appearance {
  userId: string;
  /** A list passes its row here, which saves one request per button. */
  person?: Person;
}

/** Renders nothing for the member's own id. */
export function FollowButton({
  userId,
  person,
  size = 'small',
  style,
}: FollowButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const isOwn = useAccount().id === userId;
  const query = useApiQuery(
    peopleRoutes.getProfile,
    person || isOwn ? null : { params: { userId } },
  );
  const loadedPerson = person ?? query.data;

  if (isOwn) return null;
  if (loadedPerson) return <LoadedFollowButton person={loadedPerson} size={size} style={style} />;
  return <Button disabled label={t('people.followButton.none')} size={size} style={style} />;
}
