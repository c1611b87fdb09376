import type { ReactElement } from 'react';

import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { authRoutes, type DeviceSession } from '@diwan/contract';

import { callApi, refetchQueries, useApiQuery } from '../../api';
import {
  Button,
  IconButton,
  Illustration,
  Note,
  QueryView,
  Screen,
  Section,
  Text,
  useAsyncAction,
  useConfirm,
} from '../../components';
import { formatDay, useTranslation } from '../../locale';
import { InfoRow } from './InfoRow';

function DeviceList({ sessions }: { sessions: DeviceSession[] }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const otherSessions = sessions.filter(session => !session.isCurrent);

  const [revokeSessions, isRevoking] = useAsyncAction(async (title: string, sessionId?: string) => {
    const isConfirmed = await confirm({
      icon: LogOut,
      title,
      message: t('settings.devices.signOutMessage'),
      confirmLabel: t('settings.signOut'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (sessionId) await callApi(authRoutes.revokeSession, { params: { sessionId } });
    else await callApi(authRoutes.revokeOtherSessions);
    await refetchQueries(authRoutes.listSessions);
  });

  function renderSession({ id, deviceName, createdAt, isCurrent }: DeviceSession): ReactElement {
    const name = deviceName || t('settings.devices.unnamed');
    const signOutLabel = t('settings.devices.signOutNamed', { name });
    return (
      <InfoRow
        key={id}
        icon={Smartphone}
        title={name}
        message={t('settings.devices.signedIn', { day: formatDay(createdAt) })}
        trailing={
          !isCurrent && (
            <IconButton
              icon={LogOut}
              color="danger"
              label={signOutLabel}
              disabled={isRevoking}
              onPress={() => revokeSessions(signOutLabel, id)}
            />
          )
        }
      />
    );
  }

  return (
    <>
      <Illustration icon={MonitorSmartphone} size={104} />
      <Section title={t('settings.devices.current')}>
        {sessions.filter(session => session.isCurrent).map(renderSession)}
      </Section>
      {otherSessions.length === 0 ? (
        <Text color="textMuted" align="center">
          {t('settings.devices.noOthers')}
        </Text>
      ) : (
        <>
          <Section title={t('settings.devices.others')}>{otherSessions.map(renderSession)}</Section>
          <Note icon={ShieldAlert} message={t('settings.devices.hint')} />
          <Button
            tone="secondary"
            label={t('settings.devices.signOutOthers')}
            disabled={isRevoking}
            onPress={() => revokeSessions(t('settings.devices.signOutOthers'))}
          />
        </>
      )}
    </>
  );
}

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery(authRoutes.listSessions, {});
  return (
    <Screen title={t('settings.devices.title')} isScrollable>
      <QueryView query={query}>{sessions => <DeviceList sessions={sessions} />}</QueryView>
    </Screen>
  );
}
