import * as QuickActions from 'expo-quick-actions';

import { createShortcuts } from '../../src/adapters/shortcuts';

jest.mock('expo-quick-actions', () => ({
  initial: { id: 'panic-help' },
  addListener: jest.fn(),
  setItems: jest.fn(),
}));

describe('shortcuts', () => {
  it('installs Panic help first', async () => {
    await createShortcuts().installShortcuts();

    expect(QuickActions.setItems).toHaveBeenCalledWith([
      { id: 'panic-help', title: 'Panic help', icon: expect.any(String) },
      { id: 'new-entry', title: 'New entry', icon: expect.any(String) },
    ]);
  });

  it('reports the shortcut that launched the app once', () => {
    const shortcuts = createShortcuts();
    const listener = jest.fn();

    shortcuts.addTapListener(listener);
    shortcuts.addTapListener(listener);

    expect(listener.mock.calls).toEqual([['panic-help']]);
  });

  it.each([
    ['new-entry', [['new-entry']]],
    ['unknown', []],
  ])('handles a tap on "%s" while the app runs', (id, expectedCalls) => {
    const listener = jest.fn();
    createShortcuts().addTapListener(listener);
    listener.mockClear();
    const [emitAction] = QuickActions.addListener.mock.lastCall;

    emitAction({ id });

    expect(listener.mock.calls).toEqual(expectedCalls);
  });
});
