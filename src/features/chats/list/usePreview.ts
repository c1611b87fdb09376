import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import ImageIcon from 'lucide-react-native/icons/image';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mic from 'lucide-react-native/icons/mic';

import { normalizeLine, type Conversation } from '@diwan/contract';

import { useTranslation } from '../../../locale';
import { useAccount } from '../../../store';
import { getEnvelopeConversationId } from '../conversations';
import { messageOutbox } from '../messageOutbox';
import { useEnvelope } from '../useEnvelope';

export interface Preview {
  text: string;
  icon?: LucideIcon;
  isError?: boolean;
}

/** The second line of a conversation's row: its latest message, sent or still in the outbox. */
export function usePreview(conversation: Conversation): Preview {
  const { t } = useTranslation();
  const { id: ownId } = useAccount();
  const queuedItem = messageOutbox.useItems(conversation.id).at(-1);
  const { lastMessage } = conversation;
  const isQueuedItemLatest =
    queuedItem && queuedItem.createdAt > Date.parse(lastMessage?.sentAt ?? '');
  const message = isQueuedItemLatest ? { ...queuedItem.payload.message, isOwn: true } : lastMessage;
  const envelope = useEnvelope(message, getEnvelopeConversationId(ownId, conversation));

  if (isQueuedItemLatest && queuedItem.status === 'notSent') {
    return { text: t('chats.notSent'), icon: CircleAlert, isError: true };
  }
  if (!isQueuedItemLatest && lastMessage?.deleted)
    return { text: t('chats.deletedMessage'), icon: Ban };
  if (envelope === undefined) return { text: ' ' };
  if (envelope === null) return { text: t('chats.cannotDecrypt'), icon: KeyRound };

  const { content } = envelope;
  if (content.kind === 'photo') return { text: t('chats.photo'), icon: ImageIcon };
  if (content.kind === 'voice') return { text: t('chats.voice.message'), icon: Mic };
  const text = normalizeLine(content.text);
  return {
    text: message?.isOwn ? t('chats.ownPreview', { text }) : text,
    icon: isQueuedItemLatest ? Clock : undefined,
  };
}
