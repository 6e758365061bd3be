import { createContext, type ComponentType } from 'react';

import type { AiClient } from './ai-client';
import type { DatabaseFile } from './database-file';
import type {
  Accessibility,
  AppStatus,
  Authenticator,
  BackButton,
  Clipboard,
  Clock,
  DateTimePickerProps,
  Display,
  Haptics,
  Links,
  Reminders,
  Shortcuts,
  Speech,
} from './device';
import type { Cipher, FileService } from './files';
import type { Observable } from './observable';
import type { SubscriptionService } from './subscription-service';
import { useRequiredContext } from './use-required-context';

export interface BackendServices {
  aiClient: AiClient;
  subscriptionService: SubscriptionService;
}

export interface DeviceServices {
  accessibility: Accessibility;
  appStatus: Observable<AppStatus>;
  authenticator: Authenticator;
  backButton: BackButton;
  cipher: Cipher;
  clipboard: Clipboard;
  clock: Clock;
  databaseFile: DatabaseFile;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  display: Display;
  files: FileService;
  haptics: Haptics;
  isOnline: Observable<boolean>;
  links: Links;
  reminders: Reminders;
  shortcuts: Shortcuts;
  speech: Speech;
}

/** Everything outside the app's own code. An entry point supplies it to `registerApp`. */
export type Services = BackendServices & DeviceServices;

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
