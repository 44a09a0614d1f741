import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Quantities by product id. It is kept on the device, so a visitor can fill it before signing in. */
export const useCart = create<{ items: Record<string, number> }>()(
  persist(() => ({ items: {} }), { name: 'cart', storage: createJSONStorage(() => AsyncStorage) }),
);

export function addToCart(productId: string, change: number): void {
  useCart.setState(({ items }) => ({
    items: Object.fromEntries(
      Object.entries({ ...items, [productId]: (items[productId] ?? 0) + change }).filter(([, qty]) => qty > 0),
    ),
  }));
}
