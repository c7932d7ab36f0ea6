import type { ReactNode } from 'react';
import { create } from 'zustand';

export type Choice<Id extends string = string> = {
  id: Id;
  label: string;
  kind?: 'primary' | 'outline' | 'danger';
};

export type Question<Id extends string = string> = {
  title: string;
  message?: string;
  /** Shown between the message and the buttons. */
  detail?: ReactNode;
  choices: Choice<Id>[];
  /** The label of the button that answers null; "Cancel" unless given. */
  dismissLabel?: string;
};

export type OpenQuestion = {
  key: number;
  question: Question;
  answer: (id: string | null) => void;
};

export const useDialog = create<{ open: OpenQuestion | null }>(() => ({
  open: null,
}));

let asked = 0;

/**
 * Resolves with the chosen id, or null when dismissed, once the dialog has gone:
 * iOS drops a picker or share sheet that opens while a modal is closing.
 */
export function ask<Id extends string>(
  question: Question<Id>,
): Promise<Id | null> {
  if (useDialog.getState().open) {
    return Promise.resolve(null);
  }
  return new Promise(resolve => {
    const answer = (id: string | null) => {
      useDialog.setState({ open: null });
      resolve(question.choices.find(choice => choice.id === id)?.id ?? null);
    };
    useDialog.setState({ open: { key: ++asked, question, answer } });
  });
}
