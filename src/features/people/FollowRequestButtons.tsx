import type { ReactElement } from 'react';

import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';

import type { UserSummary } from '@diwan/contract';

import { IconButton, Row, useAsyncAction } from '../../components';
import { useTranslation } from '../../locale';
import { answerFollowRequest } from './followers';

export function FollowRequestButtons({ user }: { user: UserSummary }): ReactElement {
  const { t } = useTranslation();
  const [answerRequest, isPending] = useAsyncAction(answerFollowRequest);
  const name = user.displayName;

  return (
    <Row gap="xs">
      <IconButton
        icon={Check}
        tone="primary"
        label={t('people.requests.approve', { name })}
        disabled={isPending}
        onPress={() => answerRequest(user.id, true)}
      />
      <IconButton
        icon={X}
        label={t('people.requests.decline', { name })}
        disabled={isPending}
        onPress={() => answerRequest(user.id, false)}
      />
    </Row>
  );
}
