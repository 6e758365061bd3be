import { AUTOSAVE_DELAY_MS, AUTOSAVE_RETRY_MS, createAutosaver } from '../../src/storage/autosaver';

beforeEach(() => jest.useFakeTimers());

describe('createAutosaver', () => {
  it('saves the newest value while changes keep arriving', async () => {
    const saveValue = jest.fn().mockResolvedValue(undefined);
    const autosaver = createAutosaver(saveValue);

    autosaver.schedule('a');
    await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS - 1);
    autosaver.schedule('ab');
    await jest.advanceTimersByTimeAsync(1);

    expect(saveValue.mock.calls).toEqual([['ab']]);
  });

  it('does not report saved while a newer value is unsaved', async () => {
    const autosaver = createAutosaver(jest.fn().mockResolvedValue(undefined));

    autosaver.schedule('a');
    const firstSave = autosaver.flush();
    autosaver.schedule('ab');
    await firstSave;

    expect(autosaver.status.getValue()).toBe('saving');
  });

  it('reports a failed save', async () => {
    const autosaver = createAutosaver(jest.fn().mockRejectedValue(new Error('Disk full')));

    autosaver.schedule('a');
    await autosaver.flush();

    expect(autosaver.status.getValue()).toBe('failed');
  });

  it('retries a failed save', async () => {
    const autosaver = createAutosaver(
      jest.fn().mockRejectedValueOnce(new Error('Disk full')).mockResolvedValue(undefined),
    );

    autosaver.schedule('a');
    await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS + AUTOSAVE_RETRY_MS);

    expect(autosaver.status.getValue()).toBe('saved');
  });

  it('saves nothing after cancel', async () => {
    const saveValue = jest.fn();
    const autosaver = createAutosaver(saveValue);

    autosaver.schedule('a');
    autosaver.cancel();
    await autosaver.flush();

    expect(saveValue).not.toHaveBeenCalled();
  });
});
