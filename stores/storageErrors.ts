import { i18n } from '@/i18n';

import type { MessageStore } from './messageStore';

/** Resolves to the result of `read`, or shows the failure and resolves to null. */
export async function attemptRead<Value>(
  messageStore: MessageStore,
  read: Promise<Value>,
): Promise<Value | null> {
  try {
    return await read;
  } catch {
    messageStore.getState().showError(i18n.t('messages.readFailed'));
    return null;
  }
}

/** Resolves to whether `write` succeeded, and shows a failure. */
export async function attemptWrite(
  messageStore: MessageStore,
  write: Promise<unknown>,
): Promise<boolean> {
  try {
    await write;
    return true;
  } catch {
    messageStore.getState().showError(i18n.t('messages.writeFailed'));
    return false;
  }
}
