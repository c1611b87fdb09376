import type { Attachment } from '../attachmentStore';
import type { BubbleTone } from './bubbleTones';
import type { Stamp } from './MessageStamp';

export interface AttachmentViewProps<Content> {
  content: Content;
  attachment: Attachment;
  /** What a screen reader announces. */
  label: string;
  stamp: Stamp;
  tone: BubbleTone;
  onLongPress: () => void;
}
