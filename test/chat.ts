import { advanceTime, fillField, pressButton } from './renderApp';

export const CHAT_SHORTCUT = 'Chat with Mynah';

/** Sends `text` and lets the typing indicator finish. */
export async function sendChatMessage(text: string) {
  await fillField('Message', text);
  await pressButton('Send');
  await advanceTime(500);
}
