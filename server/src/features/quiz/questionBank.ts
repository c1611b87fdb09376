import { z } from 'zod';

import { languageSchema, QUIZ_OPTION_COUNT, QUIZ_TOPICS, type Region } from '@diwan/contract';

import bakur from './questions/bakur.json';
import basur from './questions/basur.json';
import general from './questions/general.json';
import rojava from './questions/rojava.json';
import rojhilat from './questions/rojhilat.json';

/** The first option of every question is the correct one. */
export const CORRECT_BANK_INDEX = 0;

const questionSchema = z.object({
  id: z.string(),
  topic: z.enum(QUIZ_TOPICS),
  translations: z.record(
    languageSchema,
    z.object({
      text: z.string().min(1),
      options: z.array(z.string().min(1)).length(QUIZ_OPTION_COUNT),
      explanation: z.string().min(1),
    }),
  ),
});

export type BankQuestion = z.infer<typeof questionSchema> & { region: Region | null };

function parsePool(region: Region | null, questions: unknown[]): BankQuestion[] {
  return questions.map(question => ({ ...questionSchema.parse(question), region }));
}

/** A round takes the same number of questions from each pool. */
export const QUESTION_POOLS = [
  parsePool('rojava', rojava),
  parsePool('bakur', bakur),
  parsePool('basur', basur),
  parsePool('rojhilat', rojhilat),
  parsePool(null, general),
];

const questionsById = new Map(QUESTION_POOLS.flat().map(question => [question.id, question]));

export function findQuestion(questionId: string): BankQuestion | undefined {
  return questionsById.get(questionId);
}
