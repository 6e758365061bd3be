import type { Message } from '@cbt/core';
import { buildConversation, buildMessage } from '@cbt/core/test/builders';
import { screen } from '@testing-library/react-native';

import { advanceTime, enterText, pressButton } from '../../support/interactions';
import { renderApp, REQUEST_DELAY_MS, type RenderAppOptions } from '../../support/render-app';

/** The fake AI client's default reply. */
export const FIRST_SENTENCE = 'That sounds tiring to carry.';
export const REPLY_TEXT = `${FIRST_SENTENCE} Let’s settle your body first, then make the next step a little smaller.`;

const exchange: Partial<Message>[] = [
  { role: 'user', text: 'I keep picturing going blank.' },
  { role: 'assistant', text: 'What happens next?' },
];

/** Opens a new conversation as a free user who has given consent. */
export function renderChat({ settings, ...options }: RenderAppOptions = {}) {
  return renderApp({ url: '/chat/new', settings: { aiConsent: true, ...settings }, ...options });
}

/** Opens the conversation "My presentation" from the list. */
export async function renderConversation(messageFields = exchange) {
  const conversation = buildConversation();
  const messages = messageFields.map((fields, sequenceNumber) =>
    buildMessage({ conversationId: conversation.id, sequenceNumber, ...fields }),
  );
  const app = await renderChat({
    url: '/ai',
    records: { conversations: [conversation], messages },
  });
  await openConversation();
  return app;
}

export function openConversation() {
  return pressButton(/^My presentation/);
}

export async function deleteConversation() {
  await pressButton('Options for My presentation');
  await pressButton('Delete');
  await pressButton('Delete conversation');
}

export async function sendMessage(text: string) {
  await enterText('Message', text);
  await pressButton('Send');
}

export function waitForReply() {
  return advanceTime(5 * REQUEST_DELAY_MS);
}

export function getComposer() {
  return screen.getByLabelText('Message');
}

export function queryTypingIndicator() {
  return screen.queryByLabelText('The AI guide is writing');
}

/** Returns the messages' texts that `action` renders again, which gives them new props objects. */
export async function listRerenderedTexts(action: () => Promise<void>) {
  const getMessageTexts = () => screen.getAllByLabelText(/^(You|AI guide): /);
  const propsBefore = getMessageTexts().map((element) => element.props);
  await action();
  return getMessageTexts()
    .filter((element) => !propsBefore.includes(element.props))
    .map((element) => element.props.children);
}
