import type { ReactElement } from 'react';

import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash-2';

import { passkeyRoutes, type Passkey } from '@diwan/contract';

import { callApi, updateCachedQueries, useApiQuery } from '../../api';
import {
  Button,
  Column,
  EmptyState,
  Icon,
  IconButton,
  Illustration,
  Note,
  QueryView,
  Row,
  Screen,
  Section,
  Text,
  useAsyncAction,
  useConfirm,
} from '../../components';
import { formatDay, useTranslation } from '../../locale';
import { useOwnProfile } from '../../store';
import { registerPasskey } from './ceremonies';

function PasskeyRow({ passkey }: { passkey: Passkey }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const name = passkey.deviceName || t('passkeys.unnamed');

  const [removePasskey, isRemoving] = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      icon: Trash,
      title: t('passkeys.removeTitle'),
      message: t('passkeys.removeMessage'),
      confirmLabel: t('passkeys.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await callApi(passkeyRoutes.remove, { params: { passkeyId: passkey.id } });
    updateCachedQueries(passkeyRoutes.list, passkeys =>
      passkeys.filter(({ id }) => id !== passkey.id),
    );
  });

  return (
    <Row gap="sm" padding="md">
      <Icon icon={KeyRound} color="accent" />
      <Column isFlexible>
        <Text weight="medium">{name}</Text>
        <Text variant="label" color="textMuted">
          {t('passkeys.addedOn', { day: formatDay(passkey.createdAt) })}
        </Text>
      </Column>
      <IconButton
        icon={Trash}
        color="danger"
        label={t('passkeys.removeNamed', { name })}
        disabled={isRemoving}
        onPress={removePasskey}
      />
    </Row>
  );
}

function PasskeyList({ passkeys }: { passkeys: Passkey[] }): ReactElement {
  const { t } = useTranslation();
  if (passkeys.length === 0)
    return (
      <EmptyState
        icon={Fingerprint}
        title={t('passkeys.offerTitle')}
        message={t('passkeys.intro')}
      />
    );

  return (
    <>
      <Illustration icon={Fingerprint} size={104} />
      <Section title={t('passkeys.listTitle')}>
        {passkeys.map(passkey => (
          <PasskeyRow key={passkey.id} passkey={passkey} />
        ))}
      </Section>
      <Note icon={ShieldCheck} message={t('passkeys.privacyNote')} />
    </>
  );
}

export function PasskeysScreen(): ReactElement {
  const { t } = useTranslation();
  const { status } = useOwnProfile();
  const query = useApiQuery(passkeyRoutes.list, {});
  const [createPasskey, isCreating] = useAsyncAction(registerPasskey);

  const createButton = (
    <Button
      icon={Plus}
      label={t('passkeys.create')}
      disabled={status !== 'active' || !query.data}
      isLoading={isCreating}
      onPress={createPasskey}
    />
  );

  return (
    <Screen title={t('passkeys.title')} isScrollable footer={createButton}>
      <QueryView query={query}>{passkeys => <PasskeyList passkeys={passkeys} />}</QueryView>
    </Screen>
  );
}
