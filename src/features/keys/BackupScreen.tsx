import { useState, type ReactElement } from 'react';

import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { keyRoutes, type Backup, type KeyPair } from '@diwan/contract';

import { useApiQuery } from '../../api';
import { Button, Column, Illustration, QueryView, Screen, Skeleton, Text } from '../../components';
import { useTranslation } from '../../locale';
import { isKeyringBackedUp, listRestorableBackups } from './backups';
import { CreateBackupForm } from './CreateBackupForm';
import { useHasCurrentKey, useKeyring } from './keyring';
import { RestoreBackupForm } from './RestoreBackupForm';
import { SavedBackups } from './SavedBackups';
import { useStartFreshAction } from './useStartFreshAction';

const STEP_ICONS = {
  create: CloudUpload,
  restore: CloudDownload,
  current: ShieldCheck,
  none: CloudOff,
};

type Step = keyof typeof STEP_ICONS;

function BackupSkeleton(): ReactElement {
  return (
    <Column gap="md" align="center">
      <Skeleton width={104} height={104} />
      <Skeleton width="60%" height={22} />
      <Skeleton height={52} radius={16} />
      <Skeleton height={52} />
    </Column>
  );
}

function BackupContent({
  backups,
  keyring,
}: {
  backups: Backup[];
  keyring: KeyPair[];
}): ReactElement {
  const { t } = useTranslation();
  const hasCurrentKey = useHasCurrentKey();
  const startFreshAction = useStartFreshAction();
  const [chosenStep, setChosenStep] = useState<'create' | 'restore'>();
  const restorableBackups = listRestorableBackups(backups, keyring);
  const canRestore = restorableBackups.length > 0;

  function getStep(): Step {
    if (!hasCurrentKey) return canRestore ? 'restore' : 'none';
    if (chosenStep === 'restore' && canRestore) return 'restore';
    return chosenStep === 'create' || !isKeyringBackedUp(backups, keyring) ? 'create' : 'current';
  }
  const step = getStep();

  return (
    <>
      <Column gap="xs">
        <Illustration icon={STEP_ICONS[step]} size={104} />
        <Text role="heading" variant="subheading" align="center">
          {t(`keys.${step}.title`)}
        </Text>
        <Text color="textMuted" align="center">
          {t(`keys.${step}.message`)}
        </Text>
      </Column>
      <Column gap="xs">
        {step === 'create' && <CreateBackupForm onSaved={() => setChosenStep(undefined)} />}
        {step === 'restore' && <RestoreBackupForm backups={restorableBackups} />}
        {!hasCurrentKey && <Button {...startFreshAction} tone={canRestore ? 'link' : 'primary'} />}
        {hasCurrentKey && canRestore && step !== 'restore' && (
          <Button
            label={t('keys.restore.earlier')}
            tone="secondary"
            onPress={() => setChosenStep('restore')}
          />
        )}
        {hasCurrentKey && step !== 'create' && (
          <Button
            label={t(step === 'current' ? 'keys.current.changePassword' : 'keys.create.action')}
            tone="secondary"
            onPress={() => setChosenStep('create')}
          />
        )}
      </Column>
      {backups.length > 0 && (
        <SavedBackups backups={backups} restorableBackups={restorableBackups} />
      )}
    </>
  );
}

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery(keyRoutes.listBackups, {});
  const keyring = useKeyring();

  return (
    <Screen title={t('keys.title')} isScrollable>
      <QueryView query={query} skeleton={<BackupSkeleton />}>
        {({ backups }) =>
          keyring ? <BackupContent backups={backups} keyring={keyring} /> : <BackupSkeleton />
        }
      </QueryView>
    </Screen>
  );
}
