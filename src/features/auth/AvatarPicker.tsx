import type { ReactElement } from 'react';
import { View } from 'react-native';

import Camera from 'lucide-react-native/icons/camera';

import {
  Avatar,
  Button,
  Column,
  Icon,
  Pressable,
  showToast,
  type AvatarProps,
} from '../../components';
import { useTranslation } from '../../locale';
import { getPlatform } from '../../platform';
import { useStyles } from './AvatarPicker.styles';

/** A new photo's local URI, null for no photo, or undefined to keep the current one. */
export type AvatarChoice = string | null | undefined;

interface AvatarPickerProps {
  user: AvatarProps['user'];
  choice: AvatarChoice;
  onChange: (choice: AvatarChoice) => void;
}

export function AvatarPicker({ user, choice, onChange }: AvatarPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const avatarUrl = choice === undefined ? user.avatarUrl : null;

  async function pickPhoto(): Promise<void> {
    try {
      const [photo] = await getPlatform().photoPicker.pickPhotos(1);
      if (photo) onChange(photo.uri);
    } catch {
      showToast(t('common.errors.UNSUPPORTED_IMAGE'), { isError: true });
    }
  }

  return (
    <Column gap="xs" align="center">
      <Pressable label={t('auth.choosePhoto')} onPress={pickPhoto}>
        <Avatar
          user={{ ...user, avatarUrl }}
          localUri={choice ?? undefined}
          size={104}
          isFrameHidden
        />
        <View style={styles.badge}>
          <Icon icon={Camera} size={18} color="onAccent" />
        </View>
      </Pressable>
      {choice || avatarUrl ? (
        <Button
          tone="link"
          size="small"
          label={t('auth.removePhoto')}
          onPress={() => onChange(null)}
        />
      ) : (
        <Button tone="link" size="small" label={t('auth.photoOptional')} onPress={pickPhoto} />
      )}
    </Column>
  );
}
