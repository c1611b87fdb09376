import type { ReactElement } from 'react';

import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';

import {
  ActionSheet,
  showErrorToast,
  showToast,
  useConfirm,
  type SheetController,
} from '../../../components';
import { useTranslation } from '../../../locale';
import { useAccount } from '../../../store';
import { retryOutboxItem } from '../../outbox';
import { deleteMessageForEveryone } from '../deletions';
import { discardQueuedMessage, messageOutbox } from '../messageOutbox';
import type { SelectedMessage } from './MessageBubble';

interface MessageMenuProps {
  conversationId: string;
  sheet: SheetController<SelectedMessage>;
}

export function MessageMenu({ conversationId, sheet }: MessageMenuProps): ReactElement | null {
  const { t } = useTranslation();
  const { id: userId } = useAccount();
  const confirm = useConfirm();
  const outboxItems = messageOutbox.useItems(conversationId);
  if (!sheet.subject) return null;

  const { message, content } = sheet.subject;
  // The message can leave the outbox while its menu is open.
  const outboxItem = outboxItems.find(({ id }) => id === message.id);

  async function copyText(text: string): Promise<void> {
    await setStringAsync(text);
    showToast(t('common.copied'));
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('chats.deletion.title'),
      message: t('chats.deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed)
      await deleteMessageForEveryone(userId, { conversationId, messageId: message.id });
  }

  return (
    <ActionSheet
      {...sheet.props}
      actions={[
        content?.kind === 'text' && {
          icon: Copy,
          label: t('common.copy'),
          onPress: () => copyText(content.text),
        },
        outboxItem?.status === 'notSent' && {
          icon: RotateCw,
          label: t('chats.retry'),
          onPress: () => retryOutboxItem(message.id),
        },
        outboxItem !== undefined && {
          icon: Trash,
          label: t('chats.discard'),
          isDestructive: true,
          onPress: () => discardQueuedMessage({ userId, conversationId, messageId: message.id }),
        },
        message.isOwn &&
          !outboxItem && {
            icon: Trash,
            label: t('chats.deletion.action'),
            isDestructive: true,
            onPress: () => confirmDeletion().catch(showErrorToast),
          },
      ]}
    />
  );
}
