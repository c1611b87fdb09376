import {
  reviewRoutes,
  type MemberAction,
  type ReviewDecision,
  type ReviewItem,
  type ReviewMember,
} from '@diwan/contract';

import { callApi, refetchQueries, updateCachedQueries } from '../../../api';
import { showToast, useAsyncAction, useConfirm, type Confirmation } from '../../../components';
import { useTranslation } from '../../../locale';
import { ACTION_ICONS } from './actionIcons';

export async function refetchReviewQueries(): Promise<void> {
  await Promise.all([
    refetchQueries(reviewRoutes.listQueue),
    refetchQueries(reviewRoutes.searchMembers),
    refetchQueries(reviewRoutes.listAuditLog),
  ]);
}

type ConfirmedAction = 'hide' | 'endRoom' | 'suspend' | 'suspendAndHide';

function useConfirmAction(): (action: ConfirmedAction, member: ReviewMember) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return (action, { displayName: name }) => {
    const suspension = {
      icon: ACTION_ICONS.suspend,
      title: t('safety.review.confirm.suspendTitle', { name }),
      confirmLabel: t('safety.review.actions.suspend'),
    };
    const removal = {
      icon: ACTION_ICONS.hide,
      title: t(`safety.review.confirm.${action === 'endRoom' ? action : 'hide'}Title`),
      confirmLabel: t(`safety.review.actions.${action === 'endRoom' ? action : 'hide'}`),
    };
    const confirmation: Confirmation = {
      ...(action === 'hide' || action === 'endRoom' ? removal : suspension),
      message: t(`safety.review.confirm.${action}`),
      isDestructive: true,
    };
    return confirm(confirmation);
  };
}

export function useDecideItem(
  item: ReviewItem,
): [decide: (decision: ReviewDecision) => Promise<void>, isPending: boolean] {
  const { t } = useTranslation();
  const confirmAction = useConfirmAction();
  const confirmedActions = {
    hide: item.targetType === 'room' ? 'endRoom' : 'hide',
    suspend: item.targetType === 'user' ? 'suspend' : 'suspendAndHide',
  } as const;

  return useAsyncAction(async (decision: ReviewDecision) => {
    if (decision !== 'dismiss' && !(await confirmAction(confirmedActions[decision], item.author)))
      return;
    await callApi(reviewRoutes.decide, { params: { itemId: item.id }, body: { decision } });
    updateCachedQueries(reviewRoutes.listQueue, page => ({
      ...page,
      items: page.items.filter(({ id }) => id !== item.id),
    }));
    showToast(t(`safety.review.done.${decision}`));
  });
}

export function useMemberAction(): (member: ReviewMember, action: MemberAction) => Promise<void> {
  const { t } = useTranslation();
  const confirmAction = useConfirmAction();
  const [applyAction] = useAsyncAction(async (member: ReviewMember, action: MemberAction) => {
    if (action === 'suspend' && !(await confirmAction(action, member))) return;
    await callApi(reviewRoutes.applyMemberAction, {
      params: { userId: member.id },
      body: { action },
    });
    showToast(t(`safety.review.done.${action}`));
    await refetchReviewQueries();
  });
  return applyAction;
}
