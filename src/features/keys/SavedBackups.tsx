import type { ReactElement } from 'react';

import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';

import type { Backup } from '@diwan/contract';

import {
  Column,
  Icon,
  IconButton,
  Row,
  Section,
  Text,
  useAsyncAction,
  useConfirm,
} from '../../components';
import { formatDayAndTime, useTranslation } from '../../locale';
import { deleteBackup } from './backups';

interface SavedBackupsProps {
  backups: Backup[];
  restorableBackups: Backup[];
}

export function SavedBackups({ backups, restorableBackups }: SavedBackupsProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [confirmDeletion] = useAsyncAction(async (backupId: string) => {
    const isConfirmed = await confirm({
      title: t('keys.saved.deleteTitle'),
      message: t('keys.saved.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteBackup(backupId);
  });

  return (
    <Section title={t('keys.saved.title')}>
      {backups.map(backup => {
        const isRestorable = restorableBackups.includes(backup);
        return (
          <Row key={backup.id} gap="sm" padding="sm">
            <Icon
              icon={isRestorable ? Lock : CloudCheck}
              color={isRestorable ? 'textMuted' : 'success'}
            />
            <Column isFlexible>
              <Text weight="medium">{formatDayAndTime(backup.createdAt)}</Text>
              <Text variant="label" color="textMuted">
                {t(isRestorable ? 'keys.saved.notRestored' : 'keys.saved.onDevice')}
              </Text>
            </Column>
            <IconButton
              icon={Trash}
              tone="plain"
              color="textMuted"
              label={t('keys.saved.delete')}
              onPress={() => confirmDeletion(backup.id)}
            />
          </Row>
        );
      })}
    </Section>
  );
}
