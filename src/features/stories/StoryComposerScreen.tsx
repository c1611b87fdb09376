import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';

import { normalizeParagraphs, STORY_MAX_LENGTH, storyTextSchema } from '@diwan/contract';

import {
  Button,
  CharacterCounter,
  IconButton,
  Row,
  Screen,
  Text,
  TextInput,
  useAsyncAction,
  useDiscardGuard,
  usePermission,
} from '../../components';
import { useTranslation } from '../../locale';
import { getPlatform } from '../../platform';
import type { LocalPhoto } from '../../platform/photoPicker';
import { DarkTheme, useTheme } from '../../theme';
import { SuspensionNotice, useIsSuspended } from '../memberContent';
import { ColorPicker } from './ColorPicker';
import { getStoryFontStyle, getStoryPhotoFit, StoryBackground } from './StoryBackground';
import { STORY_LANE, storyOutbox } from './storyCache';
import { StoryCamera } from './StoryCamera';
import { useStyles } from './StoryComposerScreen.styles';

/** About what fits on one line of the narrowest phone. */
const CHARACTERS_PER_LINE = 20;

function StoryComposer(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme();
  const navigation = useNavigation();
  const requestPermission = usePermission();
  const [input, setInput] = useState('');
  const [colorIndex, setColorIndex] = useState(theme.index);
  const [photo, setPhoto] = useState<LocalPhoto>();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [isPublished, setIsPublished] = useState(false);
  const text = normalizeParagraphs(input);
  const placeholder = t('stories.composer.placeholder');

  const [openCamera] = useAsyncAction(async () => {
    Keyboard.dismiss();
    setIsCameraOpen(await requestPermission('camera'));
  });
  const [pickPhoto, isPicking] = useAsyncAction(async () => {
    const [pickedPhoto] = await getPlatform().photoPicker.pickPhotos(1);
    if (pickedPhoto) setPhoto(pickedPhoto);
  });
  const [publishStory, isPublishing] = useAsyncAction(async () => {
    await storyOutbox.enqueue({
      lane: STORY_LANE,
      ...(photo ? { payload: null, files: [photo.uri] } : { payload: { text, colorIndex } }),
    });
    setIsPublished(true);
  });
  // The outbox keeps its own copy, so a photo is deleted whether it is published or discarded.
  useEffect(() => photo && (() => void getPlatform().files.deleteFile(photo.uri)), [photo]);
  useDiscardGuard(!isPublished && (text !== '' || photo !== undefined));
  useEffect(() => {
    if (isPublished) navigation.goBack();
  }, [isPublished, navigation]);

  if (isCameraOpen) {
    return (
      <Screen title={t('stories.composer.title')} footer={null}>
        <View style={styles.canvas}>
          <StoryCamera
            onCapture={capturedPhoto => {
              setPhoto(capturedPhoto);
              setIsCameraOpen(false);
            }}
            onClose={() => setIsCameraOpen(false)}
          />
        </View>
      </Screen>
    );
  }

  const footer = (
    <>
      {!photo && <ColorPicker colorIndex={colorIndex} onChange={setColorIndex} />}
      <Row gap="xs">
        <IconButton
          icon={Camera}
          size={theme.size.button}
          label={t('stories.composer.camera')}
          onPress={openCamera}
        />
        <IconButton
          icon={Images}
          size={theme.size.button}
          label={t('stories.composer.library')}
          onPress={pickPhoto}
        />
        <Button
          label={t('stories.composer.publish')}
          disabled={!photo && !storyTextSchema.safeParse(text).success}
          isLoading={isPublishing || isPicking}
          onPress={publishStory}
          style={styles.publishButton}
        />
      </Row>
      <Text variant="caption" color="textMuted" align="center">
        {t('stories.composer.lifetime')}
      </Text>
    </>
  );

  return (
    <Screen
      title={t('stories.composer.title')}
      actions={!photo && <CharacterCounter text={text} limit={STORY_MAX_LENGTH} />}
      footer={footer}
    >
      <View style={styles.canvas}>
        {photo ? (
          <>
            <Image
              source={{ uri: photo.uri }}
              contentFit={getStoryPhotoFit(photo)}
              accessibilityLabel={t('stories.photo')}
              style={StyleSheet.absoluteFill}
            />
            <IconButton
              icon={X}
              tone="scrim"
              label={t('stories.composer.removePhoto')}
              onPress={() => setPhoto(undefined)}
              style={styles.corner}
            />
          </>
        ) : (
          <View style={styles.textArea}>
            <StoryBackground colorIndex={colorIndex} />
            <TextInput
              label={placeholder}
              placeholder={placeholder}
              placeholderTextColor={theme.color.onArtMuted}
              selectionColor={theme.color.onArtMuted}
              value={input}
              onChangeText={setInput}
              multiline
              numberOfLines={Math.max(
                2,
                input.split('\n').length + Math.floor(input.length / CHARACTERS_PER_LINE),
              )}
              style={[getStoryFontStyle(input || placeholder), styles.input]}
            />
          </View>
        )}
      </View>
    </Screen>
  );
}

export function StoryComposerScreen(): ReactElement {
  const { t } = useTranslation();
  if (useIsSuspended()) {
    return (
      <Screen title={t('stories.composer.title')}>
        <SuspensionNotice />
      </Screen>
    );
  }
  return (
    <DarkTheme>
      <StoryComposer />
    </DarkTheme>
  );
}
