import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useRecyclingState } from '@shopify/flash-list';
import { Image, type ImageSource } from 'expo-image';

import { Pressable } from '../../components';
import { useTranslation } from '../../locale';
import { PhotoViewer } from '../photos';
import { useStyles } from './PhotoGrid.styles';

export interface GridPhoto {
  id: string;
  thumbnail: ImageSource;
  full: ImageSource;
  aspectRatio: number;
  placeholderColor?: string;
}

const MIN_ASPECT_RATIO = 0.8;
const MAX_ASPECT_RATIO = 3;
/** By photo count: the grid's shape, and the photo indexes of each column. */
const LAYOUTS: Record<number, { aspectRatio: number; columns: number[][] }> = {
  2: { aspectRatio: 1.75, columns: [[0], [1]] },
  3: { aspectRatio: 1.75, columns: [[0], [1, 2]] },
  4: {
    aspectRatio: 1.4,
    columns: [
      [0, 2],
      [1, 3],
    ],
  },
};

/** Has its final size before any photo loads, so the list never jumps. */
export function PhotoGrid({ photos }: { photos: GridPhoto[] }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const [firstPhoto] = photos;
  const [openIndex, setOpenIndex] = useRecyclingState<number | null>(null, [firstPhoto?.id]);
  if (!firstPhoto) return null;

  const { aspectRatio, columns } = LAYOUTS[photos.length] ?? {
    aspectRatio: Math.min(Math.max(firstPhoto.aspectRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO),
    columns: [[0]],
  };

  return (
    <View style={[styles.grid, { aspectRatio }]}>
      {columns.map((indexes, columnIndex) => (
        <View
          key={columnIndex}
          style={[styles.column, photos.length === 3 && columnIndex === 0 && styles.wideColumn]}
        >
          {indexes.map(index => (
            <Pressable
              key={index}
              label={t('posts.photos.position', { position: index + 1, total: photos.length })}
              onPress={() => setOpenIndex(index)}
              style={styles.cell}
            >
              <Image
                source={photos[index]?.thumbnail}
                recyclingKey={photos[index]?.id}
                transition={150}
                accessibilityLabel=""
                style={[styles.photo, { backgroundColor: photos[index]?.placeholderColor }]}
              />
            </Pressable>
          ))}
        </View>
      ))}
      <PhotoViewer
        sources={photos.map(photo => photo.full)}
        initialIndex={openIndex ?? 0}
        isOpen={openIndex !== null}
        onClose={() => setOpenIndex(null)}
      />
    </View>
  );
}
