import type { ReactElement } from 'react';

import type { ReviewMember } from '@diwan/contract';

import { Pill, UserRow } from '../../../components';
import { useTranslation } from '../../../locale';

interface MemberRowProps {
  member: ReviewMember;
  isFlush?: boolean;
  onSelect: (member: ReviewMember) => void;
}

export function MemberRow({ member, isFlush, onSelect }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const badge =
    member.status === 'suspended' ? (
      <Pill tone="danger" label={t('safety.review.suspended')} />
    ) : (
      member.role === 'staff' && <Pill tone="soft" label={t('safety.review.staff')} />
    );
  return (
    <UserRow user={member} isFlush={isFlush} trailing={badge} onPress={() => onSelect(member)} />
  );
}
