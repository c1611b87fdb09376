import type { ReactElement } from 'react';

import type { ReviewDecision, ReviewItem, ReviewMember } from '@diwan/contract';

import { Button, Card, Pill, Row, Text, type ControlTone } from '../../../components';
import { formatAge, useTranslation } from '../../../locale';
import { REASON_ICONS } from '../reasonIcons';
import { ACTION_ICONS } from './actionIcons';
import { MemberRow } from './MemberRow';
import { ReportedContent } from './ReportedContent';
import { useStyles } from './review.styles';
import { useDecideItem } from './staffActions';

interface ReviewCardProps {
  item: ReviewItem;
  onSelectMember: (member: ReviewMember) => void;
}

export function ReviewCard({ item, onSelectMember }: ReviewCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [decide, isDeciding] = useDecideItem(item);
  const { targetType, author, reasonCounts } = item;
  const reportCount = reasonCounts.reduce((sum, { count }) => sum + count, 0);

  const renderButton = (decision: ReviewDecision, tone: ControlTone): ReactElement => (
    <Button
      size="small"
      tone={tone}
      label={t(
        `safety.review.actions.${decision === 'hide' && targetType === 'room' ? 'endRoom' : decision}`,
      )}
      disabled={isDeciding}
      onPress={() => decide(decision)}
      style={styles.action}
    />
  );

  return (
    <Card gap="sm" padding="md" style={styles.card}>
      <Row gap="xs" style={styles.wrap}>
        <Text role="heading" variant="subheading">
          {t(`safety.targets.${targetType}`)}
        </Text>
        {item.isHidden && (
          <Pill tone="inverse" icon={ACTION_ICONS.hide} label={t('safety.review.hidden')} />
        )}
        <Text variant="caption" color="textMuted" style={styles.age}>
          {formatAge(item.queuedAt)}
        </Text>
      </Row>
      <MemberRow member={author} isFlush onSelect={onSelectMember} />
      <ReportedContent item={item} />
      <Row gap="xs" style={styles.wrap}>
        <Text variant="label" weight="bold">
          {t('safety.review.reportCount', { count: reportCount })}
        </Text>
        {reasonCounts.map(({ reason, count }) => (
          <Pill
            key={reason}
            tone="soft"
            icon={REASON_ICONS[reason]}
            label={t('safety.review.reasonCount', {
              reason: t(`safety.reasons.${reason}`),
              total: count,
            })}
          />
        ))}
      </Row>
      <Row gap="xs" style={styles.wrap}>
        {renderButton('dismiss', 'secondary')}
        {targetType !== 'user' && renderButton('hide', 'soft')}
        {author.role !== 'staff' && renderButton('suspend', 'danger')}
      </Row>
    </Card>
  );
}
