import { Observable } from './observable';

export interface Question {
  title: string;
  message?: string;
  /** Names the action, such as "Delete 3 cards". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

export const openQuestion = new Observable<(Question & { answer: (confirmed: boolean) => void }) | null>(null);

/** Asks in our own dialog, because `Alert` does nothing in a browser. A newer question cancels an open one. */
export function confirm(question: Question): Promise<boolean> {
  openQuestion.get()?.answer(false);
  return new Promise((resolve) => {
    openQuestion.set({
      ...question,
      answer(confirmed) {
        openQuestion.set(null);
        resolve(confirmed);
      },
    });
  });
}
