import { buildConversation } from '@cbt/core/test/builders';
import { fireEvent, screen } from '@testing-library/react-native';

import {
  deleteConversation,
  renderChat,
  renderConversation,
  sendMessage,
  waitForReply,
} from './chat-helpers';
import { tables } from '../../../src/storage/tables';
import { enterText, pressButton, pressControl, setSwitch } from '../../support/interactions';

function renderList() {
  return renderChat({ url: '/ai', records: { conversations: [buildConversation()] } });
}

async function renameConversation(title: string) {
  await pressButton('Options for My presentation');
  await pressButton('Rename');
  await enterText('Conversation name', title);
  await pressButton('Save name');
}

describe('the conversation list', () => {
  it('names a conversation after its first message, with the date', async () => {
    await renderChat({ url: '/ai' });
    await pressButton('New conversation');
    await sendMessage('I feel tense');
    await waitForReply();

    await pressButton('Back');

    expect(screen.getByRole('button', { name: /^I feel tense/ })).toHaveTextContent(/Today, 9:41/);
  });

  it('gains nothing from a new conversation that is left empty', async () => {
    await renderChat({ url: '/ai' });
    await pressButton('New conversation');

    await pressButton('Back');

    expect(screen.getByText('Talk it through')).toBeOnTheScreen();
  });

  it('renames a conversation', async () => {
    const app = await renderList();

    await renameConversation(' Work ');

    expect(await app.readRecords(tables.conversations)).toMatchObject([{ title: 'Work' }]);
  });

  it('refuses a blank name', async () => {
    await renderList();

    await renameConversation(' ');

    expect(screen.getByText('Give this conversation a name.')).toBeOnTheScreen();
  });

  it('deletes a conversation with its messages', async () => {
    const app = await renderConversation();
    await pressButton('Back');

    await deleteConversation();

    expect(await app.readRecords(tables.conversations)).toEqual([]);
    expect(await app.readRecords(tables.messages)).toEqual([]);
  });

  it('asks before deleting from the swipe action', async () => {
    await renderList();

    fireEvent.press(screen.getByText('Delete', { includeHiddenElements: true }));

    expect(screen.getByText('Delete for good?')).toBeOnTheScreen();
  });

  it('leads to all plans', async () => {
    const app = await renderList();

    await pressButton(/^Mini-plans/);

    expect(app.getPathname()).toBe('/plans');
  });
});

describe('a link to an unknown conversation', () => {
  it('says that the conversation is not here', async () => {
    await renderChat({ url: '/chat/unknown' });

    expect(screen.getByText('This conversation isn’t here')).toBeOnTheScreen();
  });
});

describe('message options', () => {
  it('copies a reply', async () => {
    const app = await renderConversation();

    await pressButton('Options for this reply');
    await pressButton('Copy');

    expect(app.fakes.deviceLog.copiedTexts).toEqual(['What happens next?']);
  });

  it('opens a new journal draft that holds the message', async () => {
    const app = await renderConversation();

    await pressButton('Options for your message');
    await pressButton('Use as the thought');

    const [entry] = await app.readRecords(tables.entries);
    expect(entry).toMatchObject({
      status: 'draft',
      automaticThoughts: 'I keep picturing going blank.',
    });
    expect(app.getPathname()).toBe(`/entry/${entry.id}/edit`);
  });
});

describe('reporting a reply', () => {
  async function startReport() {
    const app = await renderConversation();
    await pressButton('Options for this reply');
    await pressButton('Report');
    await pressControl('radio', 'Harmful');
    return app;
  }

  async function sendReport() {
    await pressButton('Send report');
    await waitForReply();
  }

  it('sends only the reason by default', async () => {
    const app = await startReport();

    await sendReport();

    expect(app.fakes.aiClient.reports).toEqual([{ reason: 'harmful' }]);
  });

  it('sends the reply when the user attaches it', async () => {
    const app = await startReport();
    await setSwitch('Attach the reply', true);

    await sendReport();

    expect(app.fakes.aiClient.reports).toEqual([
      { reason: 'harmful', reply: 'What happens next?' },
    ]);
  });

  it('stays open with the cause when the request fails', async () => {
    const app = await startReport();
    app.fakes.aiClient.failure = 'busy';

    await sendReport();

    expect(screen.getByText('Busy, try again shortly')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send report' })).toBeEnabled();
  });
});
