import type { ReactElement } from 'react';
import { View } from 'react-native';

import Flag from 'lucide-react-native/icons/flag';

import { useIsConnected } from '../../api';
import { IconButton, Screen, SegmentedControl, useAsyncAction } from '../../components';
import { useTranslation } from '../../locale';
import type { ScreenProps } from '../../navigation/AppFeature';
import { DarkTheme, useTheme } from '../../theme';
import { SoundButton } from '../games';
import { ArenaView } from './arena/ArenaView';
import { Leaderboard } from './leaderboard/Leaderboard';
import type { SnakeTab } from './routes';
import { StartPanel } from './StartPanel';
import { joinArena, leaveArena, useSnakeRun } from './useSnakeRun';

const TABS: SnakeTab[] = ['arena', 'leaderboard'];

export function SnakeScreen({ route, navigation }: ScreenProps<'SnakeArena'>): ReactElement {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const tab = route.params?.tab ?? 'arena';
  const setTab = (nextTab: SnakeTab): void => navigation.setParams({ tab: nextTab });
  const { run, dismissRun } = useSnakeRun();
  const [startRun, isStarting] = useAsyncAction(joinArena);
  const playButton = {
    disabled: !useIsConnected(),
    isLoading: isStarting,
    onPress: () => startRun(),
  };

  function showLeaderboard(): void {
    setTab('leaderboard');
    dismissRun();
  }

  const actions = (
    <>
      <SoundButton />
      {run?.status === 'playing' && (
        <IconButton icon={Flag} tone="glass" label={t('snake.endRun')} onPress={leaveArena} />
      )}
    </>
  );
  return (
    <DarkTheme>
      <Screen isLive title={t('snake.title')} actions={actions}>
        {run ? (
          <ArenaView run={run} playButton={playButton} onShowLeaderboard={showLeaderboard} />
        ) : (
          <>
            <View style={{ paddingHorizontal: spacing.md }}>
              <SegmentedControl
                options={TABS.map(value => ({ value, label: t(`snake.tabs.${value}`) }))}
                value={tab}
                onChange={setTab}
              />
            </View>
            {tab === 'arena' ? (
              <StartPanel playButton={playButton} />
            ) : (
              <Leaderboard onPlay={() => setTab('arena')} />
            )}
          </>
        )}
      </Screen>
    </DarkTheme>
  );
}
