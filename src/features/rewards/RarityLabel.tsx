import type { ReactElement } from 'react';

import type { Rarity } from '@diwan/contract';

import { Text, type TextProps } from '../../components';
import { useTranslation } from '../../locale';
import { useTheme } from '../../theme';
import { getRarityTextColor } from './rarityColors';

export function RarityLabel({ rarity, ...props }: TextProps & { rarity: Rarity }): ReactElement {
  const { t } = useTranslation();
  const color = getRarityTextColor(useTheme(), rarity);
  return (
    <Text variant="caption" weight="medium" align="center" {...props} style={{ color }}>
      {t(`rewards.rarity.${rarity}`)}
    </Text>
  );
}
