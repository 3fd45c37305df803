import { useState } from 'react';

export interface Prompt<Question, Answer> {
  question: Question;
  /** Closes the prompt. */
  resolve(answer: Answer): void;
}

/** Lets asynchronous code await an answer. The caller renders a sheet while the prompt is defined. */
export function usePrompt<Question, Answer>(): [
  Prompt<Question, Answer> | undefined,
  (question: Question) => Promise<Answer>,
] {
  const [prompt, setPrompt] = useState<Prompt<Question, Answer>>();

  async function requestAnswer(question: Question): Promise<Answer> {
    const answer = await new Promise<Answer>(resolve =>
      setPrompt({ question, resolve }),
    );
    setPrompt(undefined);
    return answer;
  }

  return [prompt, requestAnswer];
}
