import { useState, type ReactElement } from 'react';

import Lock from 'lucide-react-native/icons/lock';

import { reviewEvents, type ReviewMember } from '@diwan/contract';

import { useSocketEvent } from '../../../api';
import { Column, EmptyState, Screen, SegmentedControl, useSheet } from '../../../components';
import { useTranslation } from '../../../locale';
import { useOwnProfile } from '../../../store';
import { AuditLog } from './AuditLog';
import { MemberSearch } from './MemberSearch';
import { MemberSheet } from './MemberSheet';
import { QueueList } from './QueueList';
import { useStyles } from './review.styles';
import { refetchReviewQueries } from './staffActions';

const TABS = ['queue', 'members', 'log'] as const;

function ReviewConsole(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [tab, setTab] = useState<(typeof TABS)[number]>('queue');
  const memberSheet = useSheet<ReviewMember>();
  useSocketEvent(reviewEvents.changed, refetchReviewQueries);

  return (
    <>
      <Column style={styles.controls}>
        <SegmentedControl
          options={TABS.map(value => ({ value, label: t(`safety.review.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </Column>
      {tab === 'queue' && <QueueList onSelectMember={memberSheet.open} />}
      {tab === 'members' && <MemberSearch onSelectMember={memberSheet.open} />}
      {tab === 'log' && <AuditLog />}
      {memberSheet.subject && <MemberSheet {...memberSheet.props} member={memberSheet.subject} />}
    </>
  );
}

export function ReviewConsoleScreen(): ReactElement {
  const { t } = useTranslation();
  const { role } = useOwnProfile();
  return (
    <Screen title={t('safety.review.title')}>
      {role === 'staff' ? (
        <ReviewConsole />
      ) : (
        <EmptyState
          icon={Lock}
          title={t('common.unavailable')}
          message={t('common.errors.FORBIDDEN')}
        />
      )}
    </Screen>
  );
}
