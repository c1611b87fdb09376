import type { ReactElement } from 'react';
import { View } from 'react-native';

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';

import { Column, Icon, IconButton, Row, Text, useAsyncAction, useConfirm } from '../../components';
import { translateError, useTranslation } from '../../locale';
import { discardOutboxItem, retryOutboxItem } from './accountOutbox';
import { useStyles } from './OutboxStatus.styles';
import type { OutboxItem } from './types';

/** An item's progress or failure, with the buttons that retry and discard it. */
export function OutboxStatus({ item }: { item: OutboxItem }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const confirm = useConfirm();
  const isFailed = item.status === 'notSent';
  const percent = Math.round(item.progress * 100);
  const [retry] = useAsyncAction(() => retryOutboxItem(item.id));
  const [discard] = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('outbox.discard.title'),
      message: t('outbox.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await discardOutboxItem(item.id);
  });

  return (
    <Column>
      <Row gap="xs" style={styles.row}>
        <Icon
          icon={isFailed ? CircleAlert : Clock}
          size={18}
          color={isFailed ? 'danger' : 'textMuted'}
        />
        <Column gap="xxs" isFlexible>
          <Text
            aria-live="polite"
            variant="label"
            weight={isFailed ? 'bold' : 'medium'}
            color={isFailed ? 'danger' : 'textMuted'}
          >
            {t(`outbox.status.${item.status}`)}
          </Text>
          {item.status === 'sending' && item.files.length > 0 && (
            <View
              role="progressbar"
              aria-label={t('outbox.upload')}
              aria-valuemin={0}
              aria-valuemax={100}
              aria-valuenow={percent}
              style={styles.track}
            >
              <View style={[styles.bar, { width: `${percent}%` }]} />
            </View>
          )}
        </Column>
        {isFailed && (
          <IconButton icon={RotateCw} tone="soft" label={t('common.retry')} onPress={retry} />
        )}
        <IconButton
          icon={Trash}
          tone="plain"
          color="textMuted"
          label={t('common.discard.confirm')}
          onPress={discard}
        />
      </Row>
      {item.errorCode && (
        <Text variant="label" color="textMuted">
          {translateError({ code: item.errorCode })}
        </Text>
      )}
    </Column>
  );
}
