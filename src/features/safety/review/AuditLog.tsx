import type { ReactElement } from 'react';
import { View } from 'react-native';

import ScrollText from 'lucide-react-native/icons/scroll-text';

import { reviewRoutes, type AuditEntry } from '@diwan/contract';

import { usePagedQuery } from '../../../api';
import { Column, EmptyState, Icon, PagedList, Pill, Row, Text } from '../../../components';
import { formatDayAndTime, useTranslation } from '../../../locale';
import { ACTION_ICONS } from './actionIcons';
import { useStyles } from './review.styles';

function AuditRow({ entry }: { entry: AuditEntry }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [name, staffName] = [entry.subject, entry.staff].map(
    user => user?.displayName ?? t('safety.review.deletedUser'),
  );
  return (
    <Row gap="sm" style={styles.entry}>
      <View style={styles.entryIcon}>
        <Icon icon={ACTION_ICONS[entry.action]} size={20} color="accent" />
      </View>
      <Column isFlexible>
        <Text weight="medium">{t(`safety.review.done.${entry.action}`)}</Text>
        <Text variant="label">{t('safety.review.logParties', { name, staffName })}</Text>
        <Text variant="caption" color="textMuted">
          {formatDayAndTime(entry.createdAt)}
        </Text>
      </Column>
      {entry.targetType && <Pill label={t(`safety.targets.${entry.targetType}`)} />}
    </Row>
  );
}

export function AuditLog(): ReactElement {
  const { t } = useTranslation();
  const query = usePagedQuery(reviewRoutes.listAuditLog, { query: {} });
  return (
    <PagedList
      query={query}
      keyExtractor={entry => entry.id}
      renderItem={({ item }) => <AuditRow entry={item} />}
      emptyState={
        <EmptyState
          icon={ScrollText}
          title={t('safety.review.logEmpty')}
          message={t('safety.review.logEmptyHint')}
        />
      }
    />
  );
}
