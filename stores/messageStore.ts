import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Message {
  text: string;
  tone: 'info' | 'error';
  /** Set if the message reports an element of the playback store's `failedSoundIds`. */
  failedSoundId?: string;
}

export interface MessageState {
  /** Oldest first. */
  messages: Message[];
  showInfo(text: string): void;
  showError(text: string, failedSoundId?: string): void;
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
      showError: (text, failedSoundId) => showMessage({ text, tone: 'error', failedSoundId }),
      dismiss: (message) => set({ messages: get().messages.filter((other) => other !== message) }),
    };
  });
}
