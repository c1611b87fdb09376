import { useState, type ReactElement } from 'react';

import { getStringAsync } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import MonitorPlay from 'lucide-react-native/icons/monitor-play';

import { parseVideoLink, VIDEO_LINK_MAX_LENGTH, watchCommands } from '@diwan/contract';

import { sendCommand } from '../../api';
import {
  BottomSheet,
  Button,
  IconButton,
  Text,
  TextField,
  useAsyncAction,
  type SheetProps,
} from '../../components';
import { useTranslation } from '../../locale';
import { setApprovedVideo } from './approvedVideo';

const EXAMPLE_LINK = 'https://youtu.be/…';

interface WatchLinkSheetProps extends SheetProps {
  roomId: string;
}

function LinkForm({ roomId, onClose }: Omit<WatchLinkSheetProps, 'isOpen'>): ReactElement {
  const { t } = useTranslation();
  const [link, setLink] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const source = parseVideoLink(link);

  const [pasteLink] = useAsyncAction(async () => setLink(await getStringAsync()));
  const [startVideo, isStarting] = useAsyncAction(async () => {
    setIsSubmitted(true);
    if (!source) return;
    await sendCommand(watchCommands.start, { roomId, link: link.slice(0, VIDEO_LINK_MAX_LENGTH) });
    // The hint has named the site, so the host is not asked a second time.
    setApprovedVideo(source.url);
    onClose();
  });

  return (
    <>
      <Text color="textMuted">{t('watch.intro')}</Text>
      <TextField
        label={t('watch.link')}
        placeholder={EXAMPLE_LINK}
        value={link}
        onChangeText={setLink}
        onSubmitEditing={startVideo}
        isAlwaysLtr
        inputMode="url"
        enterKeyHint="go"
        autoCapitalize="none"
        autoCorrect={false}
        error={isSubmitted && !source ? t('watch.errors.UNSUPPORTED_VIDEO_LINK') : undefined}
        hint={source ? t('watch.consent', { site: source.hostname }) : t('watch.linkHint')}
        accessory={
          <IconButton
            icon={ClipboardPaste}
            tone="link"
            label={t('watch.paste')}
            onPress={pasteLink}
          />
        }
      />
      <Button
        label={t('watch.start')}
        icon={MonitorPlay}
        isLoading={isStarting}
        onPress={startVideo}
      />
    </>
  );
}

/** Where the owner or a moderator pastes the link to a video. */
export function WatchLinkSheet({ roomId, ...sheetProps }: WatchLinkSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet {...sheetProps} title={t('watch.title')}>
      <LinkForm roomId={roomId} onClose={sheetProps.onClose} />
    </BottomSheet>
  );
}
