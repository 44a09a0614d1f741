import * as SecureStore from 'expo-secure-store';
import type { StateStorage } from 'zustand/middleware';

const thisDeviceOnly = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secrets: StateStorage = {
  getItem: (name) => SecureStore.getItemAsync(name, thisDeviceOnly),
  setItem: (name, value) => SecureStore.setItemAsync(name, value, thisDeviceOnly),
  removeItem: (name) => SecureStore.deleteItemAsync(name, thisDeviceOnly),
};
