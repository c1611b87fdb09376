import type { ReactElement } from 'react';

import { Image } from 'expo-image';
import Lock from 'lucide-react-native/icons/lock';

import { BottomSheet, Button, Row } from '../../../components';
import { useTranslation } from '../../../locale';
import { useStyles } from './PhotoConfirmSheet.styles';
import type { PhotoSelection } from './usePhotoSelection';

/** A wrong tap in the system picker must not send a private photo. */
export function PhotoConfirmSheet({
  selection,
  peerName,
}: {
  selection: PhotoSelection;
  peerName: string;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { photos } = selection;
  return (
    <BottomSheet
      isOpen={photos.length > 0}
      onClose={selection.clear}
      title={t('chats.sendTo', { name: peerName })}
    >
      <Row gap="xs">
        {photos.map(({ source }, index) => (
          <Image
            key={index}
            source={source}
            cachePolicy="none"
            contentFit={photos.length === 1 ? 'contain' : 'cover'}
            accessible
            accessibilityLabel={t('chats.photo')}
            style={styles.photo}
          />
        ))}
      </Row>
      <Button
        icon={Lock}
        label={t('common.send')}
        isLoading={selection.isSending}
        onPress={selection.sendPhotos}
      />
    </BottomSheet>
  );
}
