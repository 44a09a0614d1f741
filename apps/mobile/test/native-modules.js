// Stand-ins for what only a phone has. The network is real, and reaches a sandbox on loopback.
const node = require('node:vm').runInThisContext('globalThis');
for (const name of ['fetch', 'FormData', 'Blob', 'AbortController', 'URL', 'URLSearchParams'])
  Object.defineProperty(globalThis, name, { value: node[name], configurable: true, writable: true });
process.env.EXPO_PUBLIC_API_URL = process.env[`SANDBOX_${require('react-native').Platform.OS}`];

require('react-native-gesture-handler/jestSetup');
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-image-crop-picker', () => ({ openCamera: jest.fn(), openPicker: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-screen-capture', () => {
  const shield = { blur: 0, secureFlag: false };
  const set = (change) => Object.assign(shield, change);
  return {
    shield,
    enableAppSwitcherProtectionAsync: async (blur) => set({ blur }),
    disableAppSwitcherProtectionAsync: async () => set({ blur: 0 }),
    preventScreenCaptureAsync: async () => set({ secureFlag: true }),
    allowScreenCaptureAsync: async () => set({ secureFlag: false }),
  };
});
jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').randomFillSync }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { BIOMETRIC_STRONG: 3 },
  getEnrolledLevelAsync: async () => 3,
}));
jest.mock('expo-file-system', () => ({
  File: class extends globalThis.Blob {
    constructor(uri) {
      super([require('node:fs').readFileSync(uri.replace('file://', ''))], { type: 'image/jpeg' });
    }
  },
}));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  const fingerAccepted = jest.fn(() => true);
  return {
    keychain,
    fingerAccepted,
    setItemAsync: async (name, value, options) => void keychain.set(name, { value, options }),
    deleteItemAsync: async (name) => void keychain.delete(name),
    async getItemAsync(name) {
      const item = keychain.get(name);
      if (item?.options.requireAuthentication && !fingerAccepted()) throw new Error('User canceled the authentication');
      return item?.value ?? null;
    },
  };
});
