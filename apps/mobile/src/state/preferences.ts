import type { Language, MoneyUnit } from '@goldsilver/domain/format';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface Preferences {
  language: Language;
  unit: MoneyUnit;
  theme: 'system' | 'light' | 'dark';
  /** On top of the device's own text setting. */
  textScale: number;
}

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ language: 'fa', unit: 'rial', theme: 'system', textScale: 1 }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
