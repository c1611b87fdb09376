import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Image, type ImageSource } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import KeyRound from 'lucide-react-native/icons/key-round';

import type { PhotoContent } from '@diwan/contract';

import { useIsConnected } from '../../../api';
import { Icon, Pressable, Text } from '../../../components';
import { useTranslation } from '../../../locale';
import { useTheme } from '../../../theme';
import { PhotoViewer } from '../../photos';
import { loadAttachment, type Attachment } from '../attachmentStore';
import type { AttachmentViewProps } from './AttachmentViewProps';
import { useStyles } from './Bubble.styles';
import { createPhotoSource } from './createPhotoSource';
import { MessageStamp } from './MessageStamp';

const MAX_WIDTH = 280;
const WINDOW_WIDTH_FRACTION = 0.62;
const MIN_ASPECT_RATIO = 0.75;
const MAX_ASPECT_RATIO = 1.8;

type PhotoState = { source: ImageSource } | 'loading' | 'failed' | 'undecryptable';

/** The decrypted photo exists only in this hook's state. */
function useDecryptedPhoto(attachment: Attachment): [PhotoState, () => void] {
  const [state, setState] = useState<PhotoState>('loading');
  const isConnected = useIsConnected();

  async function loadPhoto(): Promise<PhotoState> {
    const bytes = await loadAttachment(attachment);
    return bytes ? { source: createPhotoSource(bytes) } : 'undecryptable';
  }
  function startLoading(): void {
    loadPhoto().then(setState, () => setState('failed'));
  }

  const loadOnMount = useEffectEvent(startLoading);
  const retryOnConnect = useEffectEvent(() => state === 'failed' && startLoading());
  useEffect(() => loadOnMount(), []);
  useEffect(() => {
    if (isConnected) retryOnConnect();
  }, [isConnected]);

  function retryLoading(): void {
    setState('loading');
    startLoading();
  }
  return [state, retryLoading];
}

export function PhotoContentView({
  content,
  attachment,
  label,
  stamp,
  tone,
  onLongPress,
}: AttachmentViewProps<PhotoContent>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { color } = useTheme();
  const [photo, retryLoading] = useDecryptedPhoto(attachment);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const source = typeof photo === 'object' ? photo.source : null;

  // The envelope gives the size, so the list does not move when the photo arrives.
  const width = Math.min(MAX_WIDTH, useWindowDimensions().width * WINDOW_WIDTH_FRACTION);
  const aspectRatio = Math.min(
    MAX_ASPECT_RATIO,
    Math.max(MIN_ASPECT_RATIO, content.width / content.height),
  );
  const problem =
    (photo === 'failed' && t('chats.photoFailed')) ||
    (photo === 'undecryptable' && t('chats.cannotDecrypt'));

  return (
    <>
      <Pressable
        label={problem ? `${label}, ${problem}` : label}
        onPress={photo === 'failed' ? retryLoading : () => setIsViewerOpen(source !== null)}
        onLongPress={onLongPress}
        style={[styles.photo, { width, height: width / aspectRatio }]}
      >
        {source && (
          <Image
            source={source}
            cachePolicy="none"
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
        )}
        {photo === 'loading' && <ActivityIndicator aria-hidden color={color[tone.control]} />}
        {problem && (
          <>
            <Icon icon={photo === 'failed' ? ImageOff : KeyRound} color={tone.detail} />
            <Text variant="label" color={tone.detail} align="center">
              {problem}
            </Text>
          </>
        )}
        {stamp.delivery !== 'notSent' && (
          <View style={styles.photoStamp}>
            <MessageStamp stamp={stamp} color="onArt" />
          </View>
        )}
      </Pressable>
      {source && (
        <PhotoViewer
          sources={[source]}
          initialIndex={0}
          cachePolicy="none"
          isOpen={isViewerOpen}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}
