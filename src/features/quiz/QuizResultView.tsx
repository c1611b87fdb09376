import { useEffect, type ReactElement } from 'react';

import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Star from 'lucide-react-native/icons/star';
import Animated, { ZoomIn } from 'react-native-reanimated';

import {
  QUIZ_POINTS_PER_CORRECT_ANSWER,
  QUIZ_QUESTION_COUNT,
  type QuizResult,
} from '@diwan/contract';

import fanfareSound from '../../../assets/sounds/rewards/fanfare.mp3';
import { useIsOffline } from '../../api';
import { Button, Column, Icon, playSound, Row, Screen, Text } from '../../components';
import { formatNumber, useTranslation } from '../../locale';
import { PointsButton } from '../rewards';
import { useStyles } from './Quiz.styles';
import { QuizBackdrop } from './QuizBackdrop';
import { isAnsweredCorrectly, type QuizGame, type QuizTurn } from './useQuizGame';

/** The correct answers that each star needs. */
const STAR_THRESHOLDS = [3, 6, 9];
const HEADLINES = ['noStar', 'oneStar', 'twoStars', 'threeStars'] as const;
const STAR_DELAY_MS = 200;

function Stars({ count }: { count: number }): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="xxs" align="flex-end">
      {STAR_THRESHOLDS.map((threshold, index) => (
        <Animated.View
          key={threshold}
          entering={ZoomIn.delay(index * STAR_DELAY_MS)}
          style={index === 1 && styles.raisedStar}
        >
          <Icon
            icon={Star}
            size={index === 1 ? 72 : 52}
            color={index < count ? 'gold' : 'glassBorder'}
            isFilled={index < count}
          />
        </Animated.View>
      ))}
    </Row>
  );
}

function Statistic({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <Column accessible isFlexible>
      <Text variant="heading" color="gold" align="center">
        {value}
      </Text>
      <Text variant="caption" color="onArt" align="center">
        {label}
      </Text>
    </Column>
  );
}

function ReviewRow({ turn }: { turn: QuizTurn }): ReactElement {
  const isCorrect = isAnsweredCorrectly(turn);
  return (
    <Row accessible gap="sm" align="flex-start">
      <Icon icon={isCorrect ? CircleCheck : CircleX} color={isCorrect ? 'success' : 'danger'} />
      <Column isFlexible>
        <Text variant="label" color="onArtMuted">
          {turn.question.text}
        </Text>
        <Text weight="bold" color="onArt">
          {turn.answer && turn.question.options[turn.answer.correctOptionIndex]}
        </Text>
      </Column>
    </Row>
  );
}

interface QuizResultViewProps {
  game: QuizGame;
  turns: QuizTurn[];
  result: QuizResult;
}

export function QuizResultView({ game, turns, result }: QuizResultViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffline = useIsOffline();
  const { correctCount, awardedPoints } = result;
  const starCount = STAR_THRESHOLDS.filter(threshold => correctCount >= threshold).length;
  const isCapped = awardedPoints < correctCount * QUIZ_POINTS_PER_CORRECT_ANSWER;

  useEffect(() => (starCount > 0 ? playSound(fanfareSound) : undefined), [starCount]);

  return (
    <Screen
      title={t('quiz.result.title')}
      actions={<PointsButton />}
      isLive
      isScrollable
      backdrop={<QuizBackdrop scene="newroz" isDimmed />}
      footer={
        <Button
          label={t('quiz.playAgain')}
          disabled={isOffline}
          isLoading={game.isLoadingQuestion}
          onPress={game.startRound}
        />
      }
    >
      <Column gap="xxs" align="center">
        <Stars count={starCount} />
        <Text role="heading" variant="title" color="onArt" align="center">
          {t(`quiz.result.${HEADLINES[starCount]!}`)}
        </Text>
        <Text color="onArt" align="center">
          {t('quiz.result.correctCount', { value: correctCount, total: QUIZ_QUESTION_COUNT })}
        </Text>
      </Column>
      <Column gap="sm">
        <Column gap="sm" padding="md" style={styles.panel}>
          <Row gap="xs" align="flex-start">
            <Statistic value={formatNumber(result.score)} label={t('quiz.result.score')} />
            <Statistic
              value={t('quiz.gain', { value: awardedPoints })}
              label={t('quiz.result.points')}
            />
            <Statistic
              value={formatNumber(result.monthlyBestScore)}
              label={t('quiz.result.best')}
            />
          </Row>
          {isCapped && (
            <Text variant="label" color="onArtMuted" align="center">
              {t('quiz.result.capped')}
            </Text>
          )}
        </Column>
        <Column gap="md" padding="md" style={styles.panel}>
          {turns.map(turn => (
            <ReviewRow key={turn.question.text} turn={turn} />
          ))}
        </Column>
      </Column>
    </Screen>
  );
}
