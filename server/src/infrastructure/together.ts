import { setImmediate } from 'node:timers/promises';

/**
 * Answers all that is asked in one turn of the event loop with one call of `answerAll`, which keeps their order.
 * Nothing is remembered, so no answer is older than its question.
 */
export function together<Question, Answer>(
  answerAll: (questions: Question[]) => Promise<Answer[]>,
) {
  const questions: Question[] = [];
  let answers: Promise<Answer[]>;
  return async (question: Question) => {
    const place = questions.push(question) - 1;
    if (place === 0) {
      answers = setImmediate().then(() => answerAll(questions.splice(0)));
    }
    return (await answers)[place];
  };
}
