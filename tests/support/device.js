// The edges of the phone, and nothing else: storage, location, the forecast provider and the share sheet.
const { reply } = require('./records');

const device = {};

function resetDevice() {
  Object.assign(device, {
    texts: {},
    /** Every change made to storage, as [operation, key]. */
    writes: [],
    /** Runs before each storage call on each key. It may throw, or wait. */
    beforeStorage: () => {},
    permission: { status: 'undetermined', canAskAgain: true },
    promptAnswer: { status: 'granted', canAskAgain: true },
    prompts: 0,
    position: async () => ({ coords: { latitude: -33.868821, longitude: 151.209296 } }),
    requests: [],
    provider: async () => ({ status: 200, data: reply(Date.now()) }),
    shared: [],
    spoken: [],
    appStateListeners: new Set(),
    /** How many characters storage takes. */
    capacity: Infinity,
    files: {},
    sharedFiles: [],
    fileToPick: null,
    /** Android's "turn on location" dialog. */
    locationDialog: async () => {},
    keyboardVisible: false,
    keyboardListeners: new Set(),
  });
}

const sizeOf = (texts) => Object.entries(texts).reduce((sum, [key, text]) => sum + key.length + text.length, 0);

const storage = {
  async getAllKeys() {
    await device.beforeStorage('list');
    return Object.keys(device.texts);
  },
  async multiGet(keys) {
    const pairs = keys.map((key) => [key, device.texts[key] ?? null]);
    for (const key of keys) await device.beforeStorage('get', key);
    return pairs;
  },
  async setItem(key, text) {
    await device.beforeStorage('set', key);
    if (sizeOf({ ...device.texts, [key]: text }) > device.capacity) throw new Error('Storage is full.');
    device.texts[key] = text;
    device.writes.push(['set', key]);
  },
  async removeItem(key) {
    await device.beforeStorage('remove', key);
    delete device.texts[key];
    device.writes.push(['remove', key]);
  },
  // One key at a time, as on iOS and the web.
  async multiRemove(keys) {
    for (const key of keys) await storage.removeItem(key);
  },
};

/** Makes the named storage operations fail, on keys that hold `keyPart`. */
function failStorage(operations, keyPart = '') {
  device.beforeStorage = (operation, key = '') => {
    if (operations.includes(operation) && key.includes(keyPart)) throw new Error('Storage failed.');
  };
}

const mendStorage = () => failStorage([]);

/** Lets `count` more changes through. The next never ends, as when the process dies. */
function dieAfterWrites(count) {
  let left = count;
  device.beforeStorage = (operation) => /set|remove/.test(operation) && left-- <= 0 && new Promise(() => {});
}

const location = {
  Accuracy: { Low: 2 },
  getForegroundPermissionsAsync: async () => device.permission,
  async requestForegroundPermissionsAsync() {
    device.prompts += 1;
    return (device.permission = device.promptAnswer);
  },
  enableNetworkProviderAsync: () => device.locationDialog(),
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: (options) => device.position(options),
};

/** Stands in for the network under axios. */
function network(config) {
  const { AxiosError, getUri } = require('axios').default;
  device.requests.push({ url: getUri(config), config });
  return new Promise((resolve, reject) => {
    config.signal.addEventListener('abort', () => reject(new AxiosError('Aborted')));
    device.provider().then((response) => {
      if (config.validateStatus(response.status)) resolve(response);
      else reject(new AxiosError('Refused', 'ERR_BAD_RESPONSE', config, null, response));
    }, reject);
  });
}

/** A promise, and the function that resolves it. */
function gate() {
  let open;
  const opened = new Promise((resolve) => (open = resolve));
  return { opened, open };
}

module.exports = {
  device,
  resetDevice,
  storage,
  sizeOf,
  dieAfterWrites,
  failStorage,
  mendStorage,
  location,
  network,
  gate,
};
