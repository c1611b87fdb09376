import type { ReactElement } from 'react';
import { Share } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import ShareIcon from 'lucide-react-native/icons/share-2';

import { eventRoutes, type CommunityEvent } from '@diwan/contract';

import { callApi } from '../../../api';
import {
  ActionSheet,
  Button,
  IconButton,
  showErrorToast,
  useAsyncAction,
  useConfirm,
  useSheet,
} from '../../../components';
import { useTranslation } from '../../../locale';
import { useAccount } from '../../../store';
import { useBlockUser } from '../../people';
import { cacheChangedEvent } from '../eventCache';

export function EventHeaderActions({ event }: { event: CommunityEvent }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useSheet();
  const confirm = useConfirm();
  const blockUser = useBlockUser();
  const isOwn = useAccount().id === event.creator.id;

  const [cancelEvent] = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('events.cancel.title'),
      message: t('events.cancel.message'),
      confirmLabel: t('events.cancel.confirm'),
      cancelLabel: t('events.cancel.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    cacheChangedEvent(await callApi(eventRoutes.cancel, { params: { eventId: event.id } }));
  });

  function shareEvent(): void {
    Share.share({ message: `${event.title}\ndiwan://event/${event.id}` }).catch(showErrorToast);
  }

  return (
    <>
      <IconButton icon={ShareIcon} label={t('common.share')} onPress={shareEvent} />
      {!(isOwn && event.isCancelled) && (
        <IconButton icon={Ellipsis} label={t('common.more')} onPress={() => sheet.open()} />
      )}
      <ActionSheet
        {...sheet.props}
        actions={[
          isOwn && {
            label: t('events.cancel.confirm'),
            icon: CalendarX,
            isDestructive: true,
            onPress: cancelEvent,
          },
          !isOwn && {
            label: t('common.report'),
            icon: Flag,
            onPress: () =>
              navigation.navigate('Report', { targetType: 'event', targetId: event.id }),
          },
          !isOwn && {
            label: t('posts.menu.block', { name: event.creator.displayName }),
            icon: Ban,
            isDestructive: true,
            onPress: () => blockUser(event.creator),
          },
        ]}
      />
    </>
  );
}

/** Edit for the creator, and Join or Leave for everyone else. */
export function EventButton({ event }: { event: CommunityEvent }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwn = useAccount().id === event.creator.id;
  const params = { eventId: event.id };
  const [toggleAttendance, isToggling] = useAsyncAction(async () =>
    cacheChangedEvent(
      await callApi(event.isAttending ? eventRoutes.leave : eventRoutes.join, { params }),
    ),
  );

  if (isOwn) {
    return (
      <Button
        label={t('events.edit')}
        icon={Pencil}
        tone="soft"
        onPress={() => navigation.navigate('EditEvent', params)}
      />
    );
  }
  return (
    <Button
      label={t(event.isAttending ? 'events.leave' : 'events.join')}
      icon={event.isAttending ? undefined : CalendarCheck}
      tone={event.isAttending ? 'secondary' : 'primary'}
      isLoading={isToggling}
      onPress={toggleAttendance}
    />
  );
}
