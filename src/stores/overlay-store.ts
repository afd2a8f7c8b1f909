import { createStore } from 'zustand';

export interface ToastMessage {
  readonly message: string;
  readonly kind?: 'success' | 'error' | 'info';
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

export interface DialogChoice<Value extends string = string> {
  readonly value: Value;
  readonly label: string;
  readonly isDestructive?: boolean;
}

export interface Question<Value extends string = string> {
  readonly title: string;
  readonly message?: string;
  readonly choices: readonly DialogChoice<Value>[];
  readonly cancelLabel?: string;
}

export interface PendingQuestion extends Question {
  readonly id: number;
  /** value is null when the dialog was cancelled. */
  readonly resolve: (value: string | null) => void;
}

interface OverlayState {
  readonly toast: ToastMessage | null;
  /** Unanswered questions, oldest first. */
  readonly questions: readonly PendingQuestion[];
  /** The mounted OverlayHosts. The last one is frontmost and renders the toast and the question. */
  readonly hostIds: readonly string[];
  /** Modals that are presented or waiting to be. Of those with one parentId, the first is presented. */
  readonly modals: readonly { readonly id: string; readonly parentId: string | null }[];
}

export type OverlayStore = ReturnType<typeof createOverlayStore>;

export function createOverlayStore() {
  const store = createStore<OverlayState>(() => ({
    toast: null,
    questions: [],
    hostIds: [],
    modals: [],
  }));
  let lastQuestionId = 0;

  function showToast(toast: ToastMessage): void {
    store.setState({ toast });
  }

  function hideToast(): void {
    store.setState({ toast: null });
  }

  function askQuestion(question: Question): Promise<string | null> {
    const id = ++lastQuestionId;
    return new Promise((resolveAnswer) => {
      function resolve(value: string | null): void {
        store.setState(({ questions }) => ({
          questions: questions.filter((other) => other.id !== id),
        }));
        resolveAnswer(value);
      }
      store.setState(({ questions }) => ({
        questions: [...questions, { ...question, id, resolve }],
      }));
    });
  }

  function cancelQuestions(): void {
    for (const question of store.getState().questions) question.resolve(null);
  }

  /** Returns the function that unregisters the host. */
  function registerHost(id: string): () => void {
    store.setState(({ hostIds }) => ({ hostIds: [...hostIds, id] }));
    return () =>
      store.setState(({ hostIds }) => ({ hostIds: hostIds.filter((otherId) => otherId !== id) }));
  }

  function enqueueModal(id: string, parentId: string | null): void {
    const { modals } = store.getState();
    if (!modals.some((modal) => modal.id === id))
      store.setState({ modals: [...modals, { id, parentId }] });
  }

  function dequeueModal(id: string): void {
    const { modals } = store.getState();
    if (modals.some((modal) => modal.id === id))
      store.setState({ modals: modals.filter((modal) => modal.id !== id) });
  }

  return {
    ...store,
    showToast,
    hideToast,
    askQuestion,
    cancelQuestions,
    registerHost,
    enqueueModal,
    dequeueModal,
  };
}
