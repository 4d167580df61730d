import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Message {
  text: string;
  tone: 'info' | 'error';
}

export interface MessageState {
  /** Oldest first. The first one is on screen. */
  messages: Message[];
  showInfo(text: string): void;
  showError(text: string): void;
  dismiss(message: Message): void;
}

export type MessageStore = StoreApi<MessageState>;

/** A new message replaces pending information, but errors wait until the user has seen them. */
export function createMessageStore(): MessageStore {
  return createStore<MessageState>((set, get) => {
    function showMessage(message: Message): void {
      const errors = get().messages.filter(({ tone }) => tone === 'error');
      if (errors.some(({ text }) => text === message.text)) return;
      set({ messages: [...errors, message] });
    }

    return {
      messages: [],
      showInfo: (text) => showMessage({ text, tone: 'info' }),
      showError: (text) => showMessage({ text, tone: 'error' }),
      dismiss: (message) => set({ messages: get().messages.filter((other) => other !== message) }),
    };
  });
}
