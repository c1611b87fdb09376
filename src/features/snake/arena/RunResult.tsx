import type { ReactElement } from 'react';

import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import { Button, Column, Row, Text, type ButtonProps } from '../../../components';
import { formatDuration, formatNumber, useTranslation } from '../../../locale';
import { ResultOverlay } from '../../games';
import type { SnakeRun } from '../runReducer';
import { useStyles } from './arena.styles';

const MISSING_VALUE = '–';

function Statistic({ label, value }: { label: string; value: string | undefined }): ReactElement {
  return (
    <Column isFlexible padding="xs" align="center" style={useStyles().statistic}>
      <Text variant="subheading">{value ?? MISSING_VALUE}</Text>
      <Text variant="caption" color="textMuted" align="center">
        {label}
      </Text>
    </Column>
  );
}

export interface RunResultProps {
  run: SnakeRun;
  playButton: Omit<ButtonProps, 'label'>;
  onShowLeaderboard: () => void;
}

export function RunResult({ run, playButton, onShowLeaderboard }: RunResultProps): ReactElement {
  const { t } = useTranslation();
  const { result } = run;
  const isMonthlyBest = result?.isMonthlyBest === true;
  return (
    <ResultOverlay isCelebrating={isMonthlyBest}>
      <Column>
        <Text role="heading" variant="heading" align="center">
          {t(isMonthlyBest ? 'snake.result.best' : 'snake.result.title')}
        </Text>
        <Text variant="display" color="gold" align="center">
          {formatNumber(result?.score ?? run.ownSnake.score)}
        </Text>
      </Column>
      {run.status === 'disconnected' ? (
        <Text color="textMuted" align="center">
          {t('snake.result.disconnected')}
        </Text>
      ) : (
        <Row gap="xs" align="stretch">
          <Statistic
            label={t('snake.result.time')}
            value={result && formatDuration(result.durationMs / 1000)}
          />
          <Statistic
            label={t('snake.result.rank')}
            value={result?.standing ? formatNumber(result.standing.rank) : undefined}
          />
          <Statistic
            label={t('snake.result.points')}
            value={result && `+${formatNumber(result.points)}`}
          />
        </Row>
      )}
      <Column gap="xs">
        <Button {...playButton} icon={RotateCcw} label={t('snake.playAgain')} />
        <Button label={t('snake.tabs.leaderboard')} tone="secondary" onPress={onShowLeaderboard} />
      </Column>
    </ResultOverlay>
  );
}
