import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GestureDetector } from 'react-native-gesture-handler';

import { Column } from '../../../components';
import { BoardArea, UNMIRRORED_STYLE } from '../../games';
import { useStyles } from './arena.styles';
import { ArenaPanels } from './ArenaPanels';
import { ArenaWorld } from './ArenaWorld';
import { DirectionPad, useSwipeGesture } from './controls';
import { RunResult, type RunResultProps } from './RunResult';

export function ArenaView(props: RunResultProps): ReactElement {
  const styles = useStyles();
  const { run } = props;
  const isPlaying = run.status === 'playing';
  const swipeGesture = useSwipeGesture(isPlaying);

  return (
    <Column isFlexible>
      <GestureDetector gesture={swipeGesture}>
        <View collapsable={false} style={styles.viewport}>
          <BoardArea style={UNMIRRORED_STYLE}>
            {({ width, height }) => (
              <ArenaWorld key={run.id} run={run} width={width} height={height} />
            )}
          </BoardArea>
          {isPlaying && <ArenaPanels run={run} />}
        </View>
      </GestureDetector>
      <DirectionPad isEnabled={isPlaying} />
      {!isPlaying && <RunResult {...props} />}
    </Column>
  );
}
