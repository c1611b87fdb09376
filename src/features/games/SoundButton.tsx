import type { ReactElement } from 'react';

import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';

import { IconButton } from '../../components';
import { useTranslation } from '../../locale';
import { useGameSoundStore } from './sounds';

export function SoundButton(): ReactElement {
  const { t } = useTranslation();
  const { isSoundOn } = useGameSoundStore();
  return (
    <IconButton
      icon={isSoundOn ? Volume2 : VolumeX}
      tone="glass"
      label={t(isSoundOn ? 'play.sound.turnOff' : 'play.sound.turnOn')}
      onPress={() => useGameSoundStore.setState({ isSoundOn: !isSoundOn })}
    />
  );
}
