import type {
  Accessibility,
  BackButton,
  Clipboard,
  Clock,
  Display,
  HapticCue,
  Haptics,
  Links,
  ShortcutId,
  Shortcuts,
  Speech,
} from '../../src/services/device';
import {
  createEmitter,
  createObservable,
  type MutableObservable,
} from '../../src/services/observable';

/** What the app has asked of the device, for tests to assert on. */
interface DeviceLog {
  announcements: string[];
  copiedTexts: string[];
  hapticCues: HapticCue[];
  openedUrls: string[];
  spokenTexts: string[];
  focusMoveCount: number;
  keepAwakeCount: number;
  isSpeaking: boolean;
  isHiddenFromAppSwitcher: boolean;
}

export interface FakeDevice {
  deviceLog: DeviceLog;
  accessibility: Accessibility & { reduceMotion: MutableObservable<boolean> };
  /** `emitPress` returns whether the app intercepted the press. */
  backButton: BackButton & { emitPress: () => boolean };
  clipboard: Clipboard;
  /** Keeps running after `setTime`. */
  clock: Clock & { setTime: (timeMs: number) => void };
  display: Display;
  haptics: Haptics;
  links: Links;
  shortcuts: Shortcuts & { emitTap: (shortcutId: ShortcutId) => void };
  speech: Speech;
}

export const SYSTEM_SETTINGS_URL = 'app-settings:';

function createFakeBackButton(): FakeDevice['backButton'] {
  const listeners = new Set<() => void>();
  return {
    interceptPress(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitPress() {
      const listener = [...listeners].at(-1);
      listener?.();
      return listener !== undefined;
    },
  };
}

function createFakeClock(): FakeDevice['clock'] {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    setTime(timeMs) {
      offsetMs = timeMs - Date.now();
    },
  };
}

function createFakeDisplay(deviceLog: DeviceLog): Display {
  return {
    keepAwake() {
      deviceLog.keepAwakeCount += 1;
      return () => {
        deviceLog.keepAwakeCount -= 1;
      };
    },
    hideFromAppSwitcher() {
      deviceLog.isHiddenFromAppSwitcher = true;
      return Promise.resolve();
    },
    setAppearance: () => undefined,
  };
}

function appendValue(values: string[], value: string): Promise<void> {
  values.push(value);
  return Promise.resolve();
}

export function createFakeDevice(): FakeDevice {
  const shortcutTaps = createEmitter<ShortcutId>();
  const deviceLog: DeviceLog = {
    announcements: [],
    copiedTexts: [],
    hapticCues: [],
    openedUrls: [],
    spokenTexts: [],
    focusMoveCount: 0,
    keepAwakeCount: 0,
    isSpeaking: false,
    isHiddenFromAppSwitcher: false,
  };
  return {
    deviceLog,
    accessibility: {
      reduceMotion: createObservable(false),
      announceText: (text) => deviceLog.announcements.push(text),
      moveFocus() {
        deviceLog.focusMoveCount += 1;
      },
    },
    backButton: createFakeBackButton(),
    clipboard: { copyText: (text) => appendValue(deviceLog.copiedTexts, text) },
    clock: createFakeClock(),
    display: createFakeDisplay(deviceLog),
    haptics: { playCue: (cue) => deviceLog.hapticCues.push(cue) },
    links: {
      openUrl: (url) => appendValue(deviceLog.openedUrls, url),
      openSystemSettings: () => appendValue(deviceLog.openedUrls, SYSTEM_SETTINGS_URL),
    },
    shortcuts: {
      installShortcuts: () => Promise.resolve(),
      addTapListener: shortcutTaps.subscribe,
      emitTap: shortcutTaps.emit,
    },
    speech: {
      speakText(text) {
        deviceLog.spokenTexts.push(text);
        deviceLog.isSpeaking = true;
      },
      stopSpeaking() {
        deviceLog.isSpeaking = false;
      },
    },
  };
}
