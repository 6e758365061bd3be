import { createAuthenticator } from './authenticator';
import { createCipher } from './cipher';
import { DateTimePicker } from './date-time-picker';
import { createDisplay } from './display';
import { createEncryptedDatabaseFile } from './encrypted-database-file';
import { createFileService } from './file-service';
import { createHaptics } from './haptics';
import { observeOnlineState } from './online-state';
import { createReminders } from './reminders';
import { createShortcuts } from './shortcuts';
import { createSpeech } from './speech';
import {
  createAccessibility,
  createBackButton,
  createClipboard,
  createLinks,
  observeAppStatus,
} from './system';
import type { DeviceServices } from '../services/services';

export function createDeviceServices(): DeviceServices {
  return {
    accessibility: createAccessibility(),
    appStatus: observeAppStatus(),
    authenticator: createAuthenticator(),
    backButton: createBackButton(),
    cipher: createCipher(),
    clipboard: createClipboard(),
    clock: { now: () => new Date() },
    databaseFile: createEncryptedDatabaseFile(),
    DateTimePicker,
    display: createDisplay(),
    files: createFileService(),
    haptics: createHaptics(),
    isOnline: observeOnlineState(),
    links: createLinks(),
    reminders: createReminders(),
    shortcuts: createShortcuts(),
    speech: createSpeech(),
  };
}
