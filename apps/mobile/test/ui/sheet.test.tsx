import { fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { useState } from 'react';
import { ScrollView, TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Button } from '../../src/ui/button';
import { OverlayHost, OverlayProvider } from '../../src/ui/overlay-host';
import { Sheet } from '../../src/ui/sheet';
import { FADE_DURATION_MS, spacing } from '../../src/ui/tokens';
import { advanceTime, applyChange, pressButton } from '../support/interactions';
import { createServicesWrapper } from '../support/services-wrapper';

function SheetButton({ title, children = null }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label={`Open ${title}`} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        {children}
      </Sheet>
    </>
  );
}

function TestScreen() {
  return (
    <OverlayProvider>
      <OverlayHost>
        <SheetButton title="Outer">
          <SheetButton title="Inner" />
        </SheetButton>
      </OverlayHost>
    </OverlayProvider>
  );
}

async function openSheet() {
  const { fakes, wrapper } = createServicesWrapper();
  renderRouter({ index: TestScreen }, { wrapper });
  await pressButton('Open Outer');
  return fakes;
}

function listAccessibleTitles() {
  return screen.queryAllByRole('header').map((header) => header.props.children);
}

describe('Sheet', () => {
  it('takes the screen reader’s focus once it has appeared', async () => {
    const fakes = await openSheet();

    await advanceTime(FADE_DURATION_MS);

    expect(fakes.deviceLog.focusMoveCount).toBe(1);
  });

  it('hides the screen beneath from screen readers', async () => {
    await openSheet();

    expect(screen.queryByRole('button', { name: 'Open Outer' })).toBeNull();
  });

  it('closes only the top sheet on Back', async () => {
    const fakes = await openSheet();
    await pressButton('Open Inner');

    await applyChange(fakes.backButton.emitPress);

    expect(listAccessibleTitles()).toEqual(['Outer']);
  });

  it('returns Back to the navigator once it is closed', async () => {
    const fakes = await openSheet();

    await pressButton('Close');

    expect(fakes.backButton.emitPress()).toBe(false);
  });

  it('closes on VoiceOver’s escape gesture', async () => {
    await openSheet();

    fireEvent(screen.getByText('Outer'), 'accessibilityEscape');

    expect(listAccessibleTitles()).toEqual([]);
  });

  it('scrolls to the focused field when the keyboard shortens it', async () => {
    const [fieldTop, fieldHeight, viewportHeight] = [600, 50, 300];
    await openSheet();
    KeyboardController.isVisible.mockReturnValueOnce(true);
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({
      measureLayout: (_ancestor, onSuccess) => onSuccess(0, fieldTop, 350, fieldHeight),
    });

    fireEvent(screen.getByText('Outer'), 'layout', {
      nativeEvent: { layout: { height: viewportHeight } },
    });

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
      y: fieldTop + fieldHeight + spacing.xl - viewportHeight,
      animated: false,
    });
  });
});
