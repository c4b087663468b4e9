// Import this before any web adapter: a page from jsdom, and doubles of what jsdom lacks.
import {resolveObjectURL} from 'node:buffer';
import {JSDOM} from 'jsdom';
import {settled} from '../settled';
import {perTest} from './perTest';

const {window} = new JSDOM('<title>Lapbeam</title>');
const {document} = window;

export const browser = perTest(() => ({
  visible: true,
  wakeLocks: new Set<object>(),
  downloads: [] as {
    name: string;
    blob: {type: string; arrayBuffer(): Promise<ArrayBuffer>};
  }[],
  printed: [] as {title: string; html: string; sandbox: string | null}[],
  userPicks: null as {name: string; bytes: Buffer} | null,
  userAllows: true,
  notificationPermission: 'default',
  notifications: new Map<string, EventTarget & {title: string; body: string}>(),
  voices: [] as {lang: string; localService: boolean}[],
  utterances: [] as (EventTarget & {text: string; lang: string})[],

  setOnline: (online: boolean) =>
    window.dispatchEvent(new window.Event(online ? 'online' : 'offline')),
  /** Hiding the page releases its wake locks. */
  setVisible(visible: boolean) {
    this.visible = visible;
    this.wakeLocks.clear();
    document.dispatchEvent(new window.Event('visibilitychange'));
  },
}));

Object.defineProperty(document, 'visibilityState', {
  get: () => (browser.visible ? 'visible' : 'hidden'),
});

window.HTMLAnchorElement.prototype.click = function () {
  browser.downloads.push({
    name: this.download,
    blob: resolveObjectURL(this.href)!,
  });
};

window.HTMLInputElement.prototype.click = function () {
  const picked = browser.userPicks;
  const files = picked
    ? [new File([new Uint8Array(picked.bytes)], picked.name)]
    : [];
  Object.defineProperty(this, 'files', {value: files});
  this.dispatchEvent(new window.Event(picked ? 'change' : 'cancel'));
};

document.addEventListener(
  'load',
  ({target: frame}) => {
    if (frame instanceof window.HTMLIFrameElement) {
      let loading = true;
      setTimeout(() => (loading = false), 0);
      // Chromium prints a frame that has only just loaded after `print` has returned.
      frame.contentWindow!.print = async () => {
        if (loading) {
          await settled();
        }
        browser.printed.push({
          title: document.title,
          html: frame.srcdoc,
          sandbox: frame.getAttribute('sandbox'),
        });
      };
    }
  },
  true,
);

class Notification extends EventTarget {
  static get permission() {
    return browser.notificationPermission;
  }
  static async requestPermission() {
    browser.notificationPermission = browser.userAllows ? 'granted' : 'denied';
  }
  constructor(title: string, {body = '', tag = ''}) {
    super();
    browser.notifications.set(tag, Object.assign(this, {title, body}));
  }
  close() {}
}

class SpeechSynthesisUtterance extends EventTarget {
  lang = '';
  constructor(readonly text: string) {
    super();
  }
}

const wakeLock = {
  async request() {
    const lock = {release: (): boolean => browser.wakeLocks.delete(lock)};
    browser.wakeLocks.add(lock);
    return lock;
  },
};

const page = {
  document,
  Notification,
  SpeechSynthesisUtterance,
  addEventListener: window.addEventListener.bind(window),
  focus() {},
  navigator: {onLine: true, wakeLock},
  speechSynthesis: {
    getVoices: () => browser.voices,
    speak: (utterance: SpeechSynthesisUtterance) =>
      browser.utterances.push(utterance),
    // Words that are cut off end with an error, and no `end`.
    cancel: () =>
      browser.utterances.forEach(each =>
        each.dispatchEvent(
          Object.assign(new Event('error'), {error: 'interrupted'}),
        ),
      ),
  },
};
Object.defineProperties(globalThis, Object.getOwnPropertyDescriptors(page));
