import { createEmitter } from '../emitter.js';
import { isSystemSheetOpen } from '../../src/services/system-sheets.js';
import { createDomElement, showSystemDialog } from './dom.js';

function subscribeToWindow(eventNames, listener) {
  eventNames.forEach(name => window.addEventListener(name, listener));
  return () =>
    eventNames.forEach(name => window.removeEventListener(name, listener));
}

export const network = {
  subscribe(listener) {
    listener(navigator.onLine);
    return subscribeToWindow(['online', 'offline'], () =>
      listener(navigator.onLine),
    );
  },
};

export const globalErrors = {
  subscribe: listener =>
    subscribeToWindow(['error'], ({ error }) => error && listener(error)),
};

export const locale = {
  getRegion() {
    const { locale: languageTag } = new Intl.NumberFormat().resolvedOptions();
    return new Intl.Locale(languageTag).maximize().region;
  },
};

export function createAppState() {
  const changes = createEmitter();
  let state = 'active';
  function setAppState(nextState) {
    state = nextState;
    changes.emit(state);
  }
  document.addEventListener('visibilitychange', () =>
    setAppState(document.hidden ? 'background' : 'active'),
  );
  return {
    appState: {
      getState: () => state,
      subscribe: changes.subscribe,
      isSystemSheetOpen,
    },
    setAppState,
  };
}

/** Treats the Escape key as Android's Back button. */
export function createBackHandler() {
  const listeners = new Set();
  function handleKeyDown({ key }) {
    if (key === 'Escape' && !isSystemSheetOpen()) {
      [...listeners].reverse().some(listener => listener());
    }
  }
  // Text inputs stop the propagation of key events.
  window.addEventListener('keydown', handleKeyDown, { capture: true });
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

/** The page's `link` query parameter is the URL that launched the app. */
export function createLinks() {
  const openedLinks = createEmitter();
  const links = {
    getInitialUrl: async () =>
      new URLSearchParams(window.location.search).get('link'),
    subscribe: openedLinks.subscribe,
    async openUrl(url) {
      const content = createDomElement('a', { href: url, target: '_blank' }, [
        url,
      ]);
      await showSystemDialog({ title: 'Open link', content });
    },
    async openSettings() {
      await showSystemDialog({
        title: 'Settings',
        content: 'A phone opens the app’s system settings here.',
      });
    },
  };
  return { links, openLink: openedLinks.emit };
}

const BIOMETRIC_RESULTS = {
  Recognize: 'success',
  Reject: 'failed',
  Cancel: 'cancelled',
};

export const biometrics = {
  isAvailable: async () => true,
  async authenticateUser({ promptMessage }) {
    const buttonLabel = await showSystemDialog({
      title: 'Biometric prompt',
      content: promptMessage,
      buttonLabels: Object.keys(BIOMETRIC_RESULTS),
    });
    return BIOMETRIC_RESULTS[buttonLabel] ?? 'cancelled';
  },
};
