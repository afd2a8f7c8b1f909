import { useCallback } from 'react';

import type { Question } from '@/stores/overlay-store';

import { useOverlayStore } from './use-overlay-store';

interface Confirmation extends Omit<Question, 'choices'> {
  readonly confirmLabel: string;
  readonly isDestructive?: boolean;
}

/** Returns choose, which resolves once its dialog has closed: to a choice's value, or null. */
export function useChoice() {
  const { askQuestion } = useOverlayStore();
  return useCallback(
    async <Value extends string>(question: Question<Value>): Promise<Value | null> => {
      const answer = await askQuestion(question);
      return question.choices.find((choice) => choice.value === answer)?.value ?? null;
    },
    [askQuestion],
  );
}

/** Returns confirm, the form of choose with one choice and a boolean result. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const choose = useChoice();
  return useCallback(
    async ({ confirmLabel, isDestructive, ...question }) => {
      const choices = [{ value: 'confirm', label: confirmLabel, isDestructive }];
      return (await choose({ ...question, choices })) !== null;
    },
    [choose],
  );
}
