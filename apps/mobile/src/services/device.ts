import type { View } from 'react-native';

import type { Observable, Unsubscribe } from './observable';

export interface Clock {
  now: () => Date;
}

export type AppStatus = 'active' | 'inactive' | 'background';

/** The three breathing cues differ enough to be told apart by touch alone. */
export type HapticCue = 'selection' | 'success' | 'inhale' | 'hold' | 'exhale';

export interface Haptics {
  playCue: (cue: HapticCue) => void;
}

export interface Display {
  /** Keeps the screen on until the returned function is called. */
  keepAwake: () => Unsubscribe;
  hideFromAppSwitcher: () => Promise<void>;
  /** Themes what the system draws for the app: the keyboard, pickers and share sheet. */
  setAppearance: (appearance: 'system' | 'light' | 'dark') => void;
}

export interface Accessibility {
  reduceMotion: Observable<boolean>;
  announceText: (text: string) => void;
  moveFocus: (view: View) => void;
}

export interface BackButton {
  /** Handles Android's Back in place of the navigator. The most recent listener wins. */
  interceptPress: (listener: () => void) => Unsubscribe;
}

export interface Speech {
  /** Replaces whatever is being spoken. */
  speakText: (text: string, onDone?: () => void) => void;
  stopSpeaking: () => void;
}

export interface Clipboard {
  copyText: (text: string) => Promise<void>;
}

export interface Links {
  /** Rejects if no app on the phone handles the URL. */
  openUrl: (url: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
}

export type BiometricAvailability = 'available' | 'no-hardware' | 'not-enrolled';

/** `no-credentials`: the phone has neither biometrics nor a passcode, so nothing can be asked. */
export type AuthenticationResult = 'success' | 'failed' | 'no-credentials';

export interface Authenticator {
  getAvailability: () => Promise<BiometricAvailability>;
  /** Asks for biometrics, with the device passcode as the fallback. */
  authenticateUser: (promptText: string) => Promise<AuthenticationResult>;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface DailyReminder {
  hour: number;
  minute: number;
  title: string;
  body: string;
}

export interface Reminders {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Replaces the scheduled reminder. */
  scheduleReminder: (reminder: DailyReminder) => Promise<void>;
  cancelReminder: () => Promise<void>;
  addTapListener: (listener: () => void) => Unsubscribe;
}

export type ShortcutId = 'panic-help' | 'new-entry';

export interface Shortcuts {
  installShortcuts: () => Promise<void>;
  /** Also reports, once, the shortcut that launched the app. */
  addTapListener: (listener: (shortcutId: ShortcutId) => void) => Unsubscribe;
}

/** The picker is open for as long as it is rendered. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
}
