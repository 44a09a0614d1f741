import type { Metal, Milligrams } from '@goldsilver/domain/money';

interface OutgoingTransfer {
  /** Ours. A provider must carry out one transfer for it, however often it is submitted. */
  reference: string;
  metal: Metal;
  milligrams: Milligrams;
  recipientCode: string;
}

export type TransferStatus =
  | { state: 'done'; externalRef: string }
  | { state: 'refused'; reason: string }
  | { state: 'pending' | 'never_received' };

export interface IncomingTransfer {
  externalRef: string;
  /** The customer's mobile number. */
  phone: string;
  metal: Metal;
  milligrams: Milligrams;
}

/** Every call throws when the outcome is unknown. */
export interface TransferProvider {
  /** An operator carries out each transfer and records its result, and the service is off until the dealer enables it. */
  operatorRun: boolean;
  submit(transfer: OutgoingTransfer): Promise<TransferStatus>;
  status(reference: string): Promise<TransferStatus>;
  /** Recent arrivals. Repeats are harmless: each `externalRef` is credited once. */
  receive(): Promise<IncomingTransfer[]>;
}
