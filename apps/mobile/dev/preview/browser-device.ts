import { createBrowserFileService } from './browser-files';
import type { Services } from '../../src/services/services';
import type { FakeServices } from '../fakes/create-fake-services';

function focusElement(view: unknown): void {
  if (!(view instanceof HTMLElement)) return;
  // In a browser this would also take the keyboard focus from a field that is being typed in.
  if (document.activeElement?.matches('input, textarea')) return;
  view.tabIndex = -1;
  view.focus({ preventScroll: true });
}

/** Keeps the fakes' state in step with the browser's. */
export function observeBrowserState({ isOnline, appStatus, accessibility }: FakeServices): void {
  // `navigator.onLine` is not read, because the preview works on a machine with no network.
  window.addEventListener('online', () => isOnline.setValue(true));
  window.addEventListener('offline', () => isOnline.setValue(false));
  document.addEventListener('visibilitychange', () =>
    appStatus.setValue(document.hidden ? 'background' : 'active'),
  );
  accessibility.reduceMotion.setValue(matchMedia('(prefers-reduced-motion: reduce)').matches);
}

/** The device services for which a browser has an equivalent. */
export function createBrowserDevice(
  fakes: FakeServices,
): Pick<Services, 'accessibility' | 'clipboard' | 'files' | 'links' | 'speech'> {
  return {
    accessibility: { ...fakes.accessibility, moveFocus: focusElement },
    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    files: createBrowserFileService(),
    links: {
      ...fakes.links,
      openUrl(url) {
        window.open(url, '_blank', 'noopener');
        return Promise.resolve();
      },
    },
    speech: {
      speakText(text, onDone) {
        const utterance = new SpeechSynthesisUtterance(text);
        utterance.onend = () => onDone?.();
        speechSynthesis.cancel();
        speechSynthesis.speak(utterance);
      },
      stopSpeaking: () => speechSynthesis.cancel(),
    },
  };
}
