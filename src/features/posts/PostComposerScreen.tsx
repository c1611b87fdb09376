import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Image } from 'expo-image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';

import {
  normalizeParagraphs,
  POST_MAX_LENGTH,
  POST_MAX_PHOTOS,
  postTextSchema,
} from '@diwan/contract';

import {
  Button,
  CharacterCounter,
  Column,
  Icon,
  Pressable,
  Row,
  Screen,
  showToast,
  Text,
  TextInput,
  useAsyncAction,
  UserRow,
} from '../../components';
import { useTranslation } from '../../locale';
import type { ScreenProps } from '../../navigation/AppFeature';
import { getPlatform } from '../../platform';
import { useAccount, useOwnProfile } from '../../store';
import { SuspensionNotice, useIsSuspended } from '../memberContent';
import { POST_LANE, postOutbox } from './postActions';
import { useStyles } from './PostComposerScreen.styles';
import { usePostDraft, type PostDraft } from './usePostDraft';

function DraftPhotos({ draft }: { draft: PostDraft }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [removePhoto] = useAsyncAction(draft.removePhoto);
  return (
    <Row gap="xs" style={styles.photos}>
      {Array.from({ length: POST_MAX_PHOTOS }, (_unused, index) => draft.photos[index]).map(
        (photo, index) => (
          <View key={photo?.id ?? index} style={styles.photoCell}>
            {photo && (
              <>
                <Image source={{ uri: photo.uri }} accessibilityLabel="" style={styles.photo} />
                <Pressable
                  label={t('posts.composer.removePhoto', { position: index + 1 })}
                  onPress={() => removePhoto(photo.id)}
                  style={styles.removeButton}
                >
                  <View style={styles.removeIcon}>
                    <Icon icon={X} size={16} color="onArt" />
                  </View>
                </Pressable>
              </>
            )}
          </View>
        ),
      )}
    </Row>
  );
}

export function PostComposerScreen({ navigation }: ScreenProps<'PostComposer'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { profileVisibility } = useAccount();
  const profile = useOwnProfile();
  const isSuspended = useIsSuspended();
  const draft = usePostDraft();
  const text = normalizeParagraphs(draft.text);
  const isTooLong = !postTextSchema.safeParse(text).success;
  const isEmpty = text === '' && draft.photos.length === 0;

  const [pickPhotos, isPicking] = useAsyncAction(async () => {
    await draft.addPhotos(
      await getPlatform().photoPicker.pickPhotos(POST_MAX_PHOTOS - draft.photos.length),
    );
  });
  const [publishPost, isPublishing] = useAsyncAction(async () => {
    await postOutbox.enqueue({
      lane: POST_LANE,
      payload: { text, photoSizes: draft.photos.map(({ width, height }) => ({ width, height })) },
      files: draft.photos.map(photo => photo.uri),
    });
    await draft.clear();
    navigation.goBack();
  });

  function closeComposer(): void {
    if (!isEmpty) showToast(t('posts.composer.draftKept'));
    navigation.goBack();
  }

  if (isSuspended) {
    return (
      <Screen title={t('posts.composer.title')}>
        <SuspensionNotice />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('posts.composer.title')}
      onBack={closeComposer}
      actions={
        <Button
          label={t('posts.composer.publish')}
          size="small"
          disabled={isEmpty || isTooLong || isPicking}
          isLoading={isPublishing}
          onPress={publishPost}
        />
      }
    >
      <Column style={styles.author}>
        <UserRow
          user={profile}
          isFlush
          subtitle={t(`posts.composer.audience.${profileVisibility}`)}
        />
      </Column>
      {draft.isLoaded && (
        <TextInput
          label={t('posts.composer.placeholder')}
          placeholder={t('posts.composer.placeholder')}
          value={draft.text}
          onChangeText={draft.setText}
          multiline
          autoFocus
          style={styles.input}
        />
      )}
      {draft.photos.length > 0 && <DraftPhotos draft={draft} />}
      {draft.isLoaded && (
        <Column gap="xs" style={styles.toolbar}>
          {isTooLong && (
            <Text role="alert" variant="label" color="danger">
              {t('common.validation.tooLong', { max: POST_MAX_LENGTH })}
            </Text>
          )}
          <Row gap="xs" justify="space-between">
            <Button
              label={t('posts.composer.addPhotos')}
              icon={ImagePlus}
              tone="soft"
              size="small"
              disabled={draft.photos.length === POST_MAX_PHOTOS}
              isLoading={isPicking}
              onPress={pickPhotos}
            />
            <CharacterCounter text={text} limit={POST_MAX_LENGTH} />
          </Row>
        </Column>
      )}
    </Screen>
  );
}
