import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createTestClient } from './connect-to-server';

// These responses come from a proxy, a captive portal or a failing network, never from our server.

const REPLY = { crisis: false, reply: 'Café 🌱', cards: [] };

function formatEvent(event: string, data: object) {
  return `event: ${event}\ndata: ${JSON.stringify(data)}\n\n`;
}

function createClientWithResponse(body: BodyInit | null, status = 200) {
  const fetch = vi.fn(async () => new Response(body, { status }));
  return { ...createTestClient({ fetch }), fetch };
}

describe('unexpected responses', () => {
  it.each([
    [302, 'failed'],
    [400, 'failed'],
    [402, 'failed'],
    [408, 'timeout'],
    [429, 'busy'],
    [502, 'failed'],
    [504, 'timeout'],
  ])('maps an HTML page with status %i to "%s"', async (status, reason) => {
    const { sendMessage } = createClientWithResponse('<html>', status);

    await expect(sendMessage()).rejects.toMatchObject({ reason });
  });

  it.each([
    ['no body', null],
    ['a sign-in page', '<html>Sign in</html>'],
    ['no done event', formatEvent('text', { text: 'Half a' })],
    ['a cut-off done event', formatEvent('done', REPLY).slice(0, -5)],
    ['a done event of another shape', formatEvent('done', { reply: 7 })],
    ['a blank reply', formatEvent('done', { ...REPLY, reply: ' ' })],
  ])('fails a chat on %s', async (_description, body) => {
    const { sendMessage } = createClientWithResponse(body);

    await expect(sendMessage()).rejects.toMatchObject({ reason: 'failed' });
  });

  it.each([
    '',
    '{"breakdown":"Cut o',
    '{"breakdown":"No other field"}',
    '{"crisis":false,"breakdown":"","distortions":[],"insights":[],"prompts":[],"exerciseIds":[]}',
  ])('fails an analysis on the body %j', async (body) => {
    const { analyseEntry } = createClientWithResponse(body);

    await expect(analyseEntry()).rejects.toMatchObject({ reason: 'failed' });
  });

  it('keeps the text of a malformed event out of the error', async () => {
    const { sendMessage } = createClientWithResponse('event: text\ndata: private words\n\n');

    await expect(sendMessage()).rejects.toThrow(/^Request failed with reason "failed"$/);
  });

  it('decodes a reply that arrives one byte at a time', async () => {
    const bytes = new TextEncoder().encode(formatEvent('done', REPLY));
    const body = ReadableStream.from([...bytes].map((byte) => Uint8Array.of(byte)));

    expect(await createClientWithResponse(body).sendMessage()).toEqual(REPLY);
  });

  it('asks for no cookies, redirects or caching', async () => {
    const { sendMessage, fetch } = createClientWithResponse(formatEvent('done', REPLY));

    await sendMessage();

    expect(fetch.mock.calls[0][1]).toMatchObject({
      credentials: 'omit',
      redirect: 'manual',
      headers: { 'cache-control': 'no-store' },
    });
  });

  it('sends nothing when the signal is already aborted', async () => {
    const { sendMessage, fetch } = createClientWithResponse(null);

    await expect(sendMessage('I feel tense', AbortSignal.abort())).rejects.toThrow();

    expect(fetch).not.toHaveBeenCalled();
  });
});

describe('the 30-second timeout', () => {
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());

  it.each([
    ['a sentence', 'sendMessage', formatEvent('text', { text: 'One.' }), 50_000],
    ['blank text', 'sendMessage', formatEvent('text', { text: ' ' }), 30_000],
    ['the crisis flag', 'sendMessage', formatEvent('crisis', { crisis: false }), 30_000],
    ['a keep-alive comment', 'sendMessage', ': keep-alive\n\n', 30_000],
    ['part of an analysis', 'analyseEntry', '{"crisis":', 30_000],
  ])(
    'runs from the last reply text when %s arrives at 20 s',
    async (_name, method, chunk, expectedMs) => {
      const { readable, writable } = new TextEncoderStream();
      const onRejected = vi.fn();
      createClientWithResponse(readable)[method]().catch(onRejected);
      setTimeout(() => writable.getWriter().write(chunk), 20_000);

      await vi.advanceTimersByTimeAsync(expectedMs - 1);
      expect(onRejected).not.toHaveBeenCalled();
      await vi.advanceTimersByTimeAsync(1);

      expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ reason: 'timeout' }));
    },
  );
});
