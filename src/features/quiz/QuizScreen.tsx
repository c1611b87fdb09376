import { useState, type ReactElement } from 'react';

import { DarkTheme } from '../../theme';
import { QuizIntro } from './QuizIntro';
import { QuizQuestionView } from './QuizQuestionView';
import { QuizResultView } from './QuizResultView';
import { useQuizGame } from './useQuizGame';

function QuizContent(): ReactElement {
  const game = useQuizGame();
  const [finishedRoundId, setFinishedRoundId] = useState<string>();
  const { round } = game;
  if (!round) return <QuizIntro game={game} />;

  const result = round.turn.answer?.result;
  return result && round.id === finishedRoundId ? (
    <QuizResultView game={game} turns={[...round.pastTurns, round.turn]} result={result} />
  ) : (
    <QuizQuestionView game={game} round={round} onShowResult={() => setFinishedRoundId(round.id)} />
  );
}

export function QuizScreen(): ReactElement {
  return (
    <DarkTheme>
      <QuizContent />
    </DarkTheme>
  );
}
