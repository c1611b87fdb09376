import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';

import { QUIZ_QUESTION_COUNT } from '@diwan/contract';

import { useIsOffline } from '../../api';
import {
  Button,
  Column,
  Pill,
  REGION_SCENES,
  Row,
  Screen,
  Text,
  useConfirm,
} from '../../components';
import { formatNumber, useTranslation } from '../../locale';
import { AnswerFeedback } from './AnswerFeedback';
import { CountdownRing } from './CountdownRing';
import { getVerdict, OptionButton } from './OptionButton';
import { useStyles } from './Quiz.styles';
import { QuizBackdrop } from './QuizBackdrop';
import { RoundProgress } from './RoundProgress';
import type { QuizGame, QuizRound } from './useQuizGame';

const COMPACT_WINDOW_HEIGHT = 700;

interface QuizQuestionViewProps {
  game: QuizGame;
  round: QuizRound;
  onShowResult: () => void;
}

function useLeaveGuard(isRoundOpen: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(isRoundOpen, async ({ data }) => {
    const isConfirmed = await confirm({
      title: t('quiz.leave.title'),
      message: t('quiz.leave.message'),
      confirmLabel: t('quiz.leave.confirm'),
      cancelLabel: t('quiz.leave.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}

function TurnFooter({ game, round, onShowResult }: QuizQuestionViewProps): ReactElement | null {
  const { t } = useTranslation();
  const { answer, pressedOptionIndex } = round.turn;

  if (answer) {
    return (
      <>
        <AnswerFeedback answer={answer} />
        <Button
          label={t(answer.result ? 'quiz.showResult' : 'quiz.next')}
          isLoading={game.isLoadingQuestion}
          onPress={answer.result ? onShowResult : game.showNextQuestion}
        />
      </>
    );
  }
  if (pressedOptionIndex === undefined || game.isAnswering) return null;
  return <Button label={t('common.retry')} onPress={() => game.submitAnswer(pressedOptionIndex)} />;
}

export function QuizQuestionView(props: QuizQuestionViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffline = useIsOffline();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const { pastTurns, turn } = props.round;
  const { question } = turn;
  const turns = [...pastTurns, turn];
  const score = turns.reduce((sum, { answer }) => sum + (answer?.score ?? 0), 0);
  // On a small screen, the explanation replaces the options that were neither chosen nor correct.
  const isOptionShown = (index: number): boolean =>
    !isCompact || !turn.answer || getVerdict(turn, index) !== undefined;
  useLeaveGuard(!turn.answer?.result);

  return (
    <Screen
      title={t('quiz.questionNumber', { number: turns.length, total: QUIZ_QUESTION_COUNT })}
      actions={<Pill tone="scrim" icon={Star} label={formatNumber(score)} />}
      isLive
      isScrollable
      backdrop={
        <QuizBackdrop scene={question.region ? REGION_SCENES[question.region] : 'zagros'} />
      }
    >
      <Column gap="sm" style={styles.fill}>
        <RoundProgress turns={turns} />
        <Row gap="xs" style={styles.topicRow}>
          <Row gap="xxs" isFlexible style={styles.wrap}>
            <Pill tone="glass" label={t(`quiz.topics.${question.topic}`)} />
            {question.region && (
              <Pill tone="glass" label={t(`common.regions.${question.region}`)} />
            )}
          </Row>
          {turn.pressedOptionIndex === undefined && <CountdownRing deadline={turn.deadline} />}
        </Row>
        <Column style={styles.fill}>
          <Text
            testID="quiz-question"
            role="heading"
            variant={isCompact ? 'subheading' : 'heading'}
            color="onArt"
          >
            {question.text}
          </Text>
        </Column>
        <Column gap="xs">
          {question.options.map(
            (text, index) =>
              isOptionShown(index) && (
                <OptionButton
                  key={text}
                  turn={turn}
                  index={index}
                  isPaused={isOffline}
                  onPress={() => props.game.submitAnswer(index)}
                />
              ),
          )}
        </Column>
        <Column gap="xs" justify="flex-end" style={!isCompact && styles.feedbackArea}>
          <TurnFooter {...props} />
        </Column>
      </Column>
    </Screen>
  );
}
