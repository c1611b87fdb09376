import type { ReactElement } from 'react';

import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';

import type { RoomSettings } from '@diwan/contract';

import { Column, Icon, Pressable, Row, Text } from '../../../components';
import { useTranslation } from '../../../locale';
import { useStyles } from './AccessPicker.styles';

interface AccessPickerProps {
  value: RoomSettings['access'];
  onChange: (access: RoomSettings['access']) => void;
}

const ACCESS_OPTIONS = [
  { access: 'open', icon: Globe },
  { access: 'invite', icon: Lock },
] as const;

export function AccessPicker({ value, onChange }: AccessPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="xs">
      <Text variant="label" weight="bold">
        {t('rooms.form.access')}
      </Text>
      <Row role="radiogroup" aria-label={t('rooms.form.access')} gap="sm" align="stretch">
        {ACCESS_OPTIONS.map(({ access, icon }) => {
          const isSelected = access === value;
          const color = isSelected ? 'accent' : 'text';
          return (
            <Pressable
              key={access}
              role="radio"
              aria-checked={isSelected}
              label={t(`rooms.access.${access}`)}
              onPress={() => onChange(access)}
              style={[styles.access, isSelected && styles.accessSelected]}
            >
              <Row gap="xs">
                <Icon icon={icon} size={18} color={color} />
                <Text weight="bold" color={color} style={styles.accessLabel}>
                  {t(`rooms.access.${access}`)}
                </Text>
              </Row>
              <Text variant="label" color="textMuted">
                {t(`rooms.access.${access}Hint`)}
              </Text>
            </Pressable>
          );
        })}
      </Row>
    </Column>
  );
}
