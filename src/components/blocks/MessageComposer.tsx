import { useState, type ReactElement, type ReactNode } from 'react';

import ArrowUp from 'lucide-react-native/icons/arrow-up';

import { countCodePoints, normalizeParagraphs } from '@diwan/contract';

import { useTranslation } from '../../locale';
import { IconButton } from '../atoms/IconButton';
import { Row } from '../atoms/Stack';
import { TextInput } from '../atoms/TextInput';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useStyles } from './MessageComposer.styles';
import { CharacterCounter } from './TextField';
import { showErrorToast } from './toast';

const COUNTER_THRESHOLD = 0.8;
/** About what fits on one line of the narrowest phone. */
const SINGLE_LINE_LENGTH = 24;
const MAX_VISIBLE_LINES = 4;

interface MessageComposerProps {
  placeholder: string;
  characterLimit: number;
  /** If it rejects, the text returns to the field and the error is shown. */
  onSend: (text: string) => Promise<unknown>;
  /** Disables sending, not typing. */
  isSendDisabled?: boolean;
  isOverArt?: boolean;
  /** Lets the screen close over unsent text without asking. */
  isDraftDisposable?: boolean;
  leadingActions?: ReactNode;
  /** Shown in place of the send button while the field is empty. */
  idleActions?: ReactNode;
  trailingActions?: ReactNode;
}

export function MessageComposer({
  placeholder,
  characterLimit,
  onSend,
  isSendDisabled,
  isOverArt,
  isDraftDisposable,
  leadingActions,
  idleActions,
  trailingActions,
}: MessageComposerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [draft, setDraft] = useState('');
  const text = normalizeParagraphs(draft);
  const characterCount = countCodePoints(text);
  const canSend = !isSendDisabled && characterCount > 0 && characterCount <= characterLimit;

  useDiscardGuard(!isDraftDisposable && text !== '');

  async function sendDraft(): Promise<void> {
    if (!canSend) return;
    setDraft('');
    try {
      await onSend(text);
    } catch (error) {
      setDraft(newerDraft => (newerDraft ? `${text} ${newerDraft}` : text));
      showErrorToast(error);
    }
  }

  return (
    <Row gap="xs" align="flex-end" style={styles.bar}>
      {leadingActions}
      <Row gap="xs" style={[styles.box, isOverArt && styles.boxOverArt]}>
        <TextInput
          label={placeholder}
          placeholder={placeholder}
          value={draft}
          onChangeText={setDraft}
          multiline
          numberOfLines={
            draft.length > SINGLE_LINE_LENGTH || draft.includes('\n') ? MAX_VISIBLE_LINES : 1
          }
          style={styles.input}
        />
        {characterCount > characterLimit * COUNTER_THRESHOLD && (
          <CharacterCounter text={text} limit={characterLimit} />
        )}
      </Row>
      {draft === '' && idleActions ? (
        idleActions
      ) : (
        <IconButton
          icon={ArrowUp}
          tone="primary"
          label={t('common.send')}
          disabled={!canSend}
          onPress={sendDraft}
        />
      )}
      {trailingActions}
    </Row>
  );
}
