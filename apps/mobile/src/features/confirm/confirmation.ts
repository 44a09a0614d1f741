import type { Proof } from '@goldsilver/client';
import { create } from 'zustand';

export interface Confirmation {
  title: string;
  /** One plain sentence that says what will happen. */
  sentence: string;
  /** Said again in tomans, in words. */
  amountRial?: bigint;
  /** Shown above the sentence, such as that the price has moved. */
  warning?: string;
  /** False for what needs only a request id, such as cancelling. */
  needsPin?: boolean;
  send(proof: Proof): Promise<unknown>;
  /** The answer's `id` is added to it, to show the receipt. */
  receiptPath?: string;
  onDone?(): void;
  /** May return the confirmation to ask for in this one's place. */
  onRefused?(error: Error): Confirmation | undefined;
}

export const useConfirmation = create<{ current?: Confirmation; count: number }>(() => ({ count: 0 }));

/** Every money action goes through this one sheet. */
export function confirm(current: Confirmation | undefined): void {
  useConfirmation.setState(({ count }) => ({ current, count: count + 1 }));
}
