const factoryState = () => ({
  serverUrl: 'https://portal.invalid',
  locale: 'fr',
  isOnline: true,
  /** AsyncStorage, by key. */
  storage: new Map(),
  /** `{ username, password }`, by service. */
  keychain: new Map(),
  /** Buffers, by path. */
  files: new Map(),
  /** What the person refuses when asked: 'calendar', 'camera', 'photos', 'notifications'. */
  refused: new Set(),
  /** `{ name, mimeType, buffer }` that the person chooses in the next picker; none means that they cancel. */
  filesToPick: [],
  /** `{ email, isVerified }` that the person gives on the provider's page. */
  person: null,
  launchUrl: null,
  clipboard: '',
  openedUrls: [],
  /** `{ name, buffer }` */
  openedFiles: [],
  /** `{ title, startsAt, location }`, with `startsAt` as an ISO string. */
  calendarEvents: [],
  cuts: [],
  /** The running app's subscriptions, by event. */
  listeners: new Map(),
});

/** The pretend phone that the mocks read and write. It is global so as to outlive the app's modules at a restart. */
export const device = (globalThis.pretendPhone ??= factoryState());

export function resetDevice() {
  for (const key of Object.keys(device)) delete device[key];
  Object.assign(device, factoryState());
}

/** Subscribes the running app to one of the phone's events, and returns what ends the subscription. */
export function listen(event, listener) {
  const listeners = device.listeners.get(event) ?? new Set();
  device.listeners.set(event, listeners.add(listener));
  return () => void listeners.delete(listener);
}

export const emit = (event, ...args) => device.listeners.get(event)?.forEach((listener) => listener(...args));

export const pathOf = (uri) => decodeURI(uri.replace(/^file:\/\//, ''));

/** Puts the files that the person picks in the phone's cache, and describes them as Expo's pickers do. */
export const takePickedFiles = () =>
  device.filesToPick.splice(0).map(({ name, mimeType, buffer }) => {
    const path = `/cache/picked/${device.files.size}/${name}`;
    device.files.set(path, buffer);
    return { uri: `file://${encodeURI(path)}`, name, mimeType, size: buffer.length };
  });
