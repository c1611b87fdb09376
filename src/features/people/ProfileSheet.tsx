import type { PropsWithChildren, ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';

import { peopleRoutes, type UserSummary } from '@diwan/contract';

import { useApiQuery } from '../../api';
import {
  Avatar,
  BottomSheet,
  Button,
  Column,
  Icon,
  ListRow,
  Pressable,
  Row,
  Skeleton,
  Text,
  UserName,
  type SheetProps,
} from '../../components';
import { formatHandle, useTranslation } from '../../locale';
import { useAccount } from '../../store';
import { useTheme } from '../../theme';
import { useBlockUser } from './blocking';
import { FollowButton } from './FollowButton';
import { useStyles } from './ProfileSheet.styles';

function Header({ user, onPress }: { user: UserSummary; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isRtl } = useTheme();
  const { data, error } = useApiQuery(peopleRoutes.getProfile, { params: { userId: user.id } });
  const details = data?.details;

  return (
    <Pressable
      label={t('people.openProfile', { name: user.displayName })}
      onPress={onPress}
      style={styles.header}
    >
      <Avatar user={user} size={64} />
      <Column isFlexible>
        <UserName user={user} variant="heading" />
        <Text variant="label" color="textMuted" numberOfLines={1}>
          {formatHandle(user.handle, isRtl)}
          {details && ` · ${t(`common.regions.${details.region}`)}`}
        </Text>
        {data && (
          <Text variant="label" weight="medium">
            {details
              ? t('people.followerCount', { count: details.followerCount })
              : t('people.followersOnly')}
          </Text>
        )}
        {!data && !error && <Skeleton width={96} height={14} />}
      </Column>
      <Icon icon={ChevronRight} size={20} color="textMuted" isDirectional />
    </Pressable>
  );
}

interface ProfileSheetProps extends PropsWithChildren<SheetProps> {
  user: UserSummary | undefined;
}

/** `children` go between the buttons and the Report and Block rows. */
export function ProfileSheet({ user, children, ...sheetProps }: ProfileSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const blockUser = useBlockUser();
  const isOwn = useAccount().id === user?.id;

  const closeBefore = (action: () => unknown) => (): void => {
    sheetProps.onClose();
    action();
  };

  return (
    <BottomSheet {...sheetProps} label={user?.displayName}>
      {user && (
        <Header
          user={user}
          onPress={closeBefore(() => navigation.navigate('Profile', { userId: user.id }))}
        />
      )}
      {user && !isOwn && (
        <Row gap="xs" align="stretch">
          <FollowButton userId={user.id} size="large" style={styles.button} />
          <Button
            label={t('people.message')}
            tone="secondary"
            style={styles.button}
            onPress={closeBefore(() => navigation.navigate('Conversation', { userId: user.id }))}
          />
        </Row>
      )}
      {children}
      {user && !isOwn && (
        <Column>
          <ListRow
            isFlush
            icon={Flag}
            label={t('common.report')}
            onPress={closeBefore(() =>
              navigation.navigate('Report', { targetType: 'user', targetId: user.id }),
            )}
          />
          <ListRow
            isFlush
            icon={Ban}
            label={t('common.block')}
            onPress={closeBefore(() => blockUser(user))}
          />
        </Column>
      )}
    </BottomSheet>
  );
}
