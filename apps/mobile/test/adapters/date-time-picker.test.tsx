import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { renderRouter } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { createFakeDevice } from '../../dev/fakes/fake-device';
import { DateTimePicker } from '../../src/adapters/date-time-picker';
import { createObservable } from '../../src/services/observable';
import { ServicesContext } from '../../src/services/services';
import { useObservable } from '../../src/services/use-device-state';
import { OverlayHost, OverlayProvider } from '../../src/ui/overlay-host';
import { applyChange, pressButton } from '../support/interactions';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const INITIAL_TIME = new Date(2027, 0, 8, 20, 0);
const SELECTED_TIME = new Date(2027, 0, 8, 7, 30);

function renderPicker(platform) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  const callbacks = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  const props = createObservable(callbacks);
  const device = createFakeDevice();
  function PickerScreen() {
    return (
      <GestureHandlerRootView>
        <ServicesContext value={device}>
          <OverlayProvider>
            <OverlayHost>
              <DateTimePicker
                mode="time"
                title="Reminder"
                value={INITIAL_TIME}
                {...useObservable(props)}
              />
            </OverlayHost>
          </OverlayProvider>
        </ServicesContext>
      </GestureHandlerRootView>
    );
  }
  const { unmount } = renderRouter({ index: PickerScreen });
  return { ...callbacks, props, unmount };
}

describe('the iOS picker', () => {
  it('confirms the selected time only when Done is pressed', async () => {
    const { onConfirm } = renderPicker('ios');
    await applyChange(() => NativePicker.mock.lastCall[0].onValueChange({}, SELECTED_TIME));
    expect(onConfirm).not.toHaveBeenCalled();

    await pressButton('Done');

    expect(onConfirm).toHaveBeenCalledWith(SELECTED_TIME);
  });

  it('is dismissed with its sheet', async () => {
    const { onDismiss } = renderPicker('ios');

    await pressButton('Close');

    expect(onDismiss).toHaveBeenCalled();
  });
});

describe('the Android picker', () => {
  it('confirms the time that the dialog returns', () => {
    const { onConfirm } = renderPicker('android');

    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, SELECTED_TIME);

    expect(onConfirm).toHaveBeenCalledWith(SELECTED_TIME);
  });

  it('does not reset the dialog when its callbacks change', async () => {
    const { props } = renderPicker('android');

    await applyChange(() => props.setValue({ onConfirm: jest.fn(), onDismiss: jest.fn() }));

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog when it unmounts', () => {
    renderPicker('android').unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});
