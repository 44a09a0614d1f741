import type { Rial } from '@goldsilver/domain/money';

export type GatewayName = 'zarinpal' | 'sep' | 'zibal' | 'local';

interface PaymentRequest {
  depositId: string;
  amountRial: Rial;
  /** The only card that may pay. */
  cardNumber: string;
  phone: string;
  callbackUrl: string;
}

export interface Payment {
  token: string;
  amountRial: Rial;
  /** From a callback, for a gateway that cannot be asked without one. Not to be trusted until verified. */
  receipt?: string;
}

export type Verdict =
  | { state: 'paid'; receipt: string; amountRial: Rial; maskedCard: string }
  | { state: 'open' | 'failed' | 'wrong_amount' };

/** Every call throws when the outcome is unknown, and silence is never failure. */
export interface PaymentGateway {
  name: GatewayName;
  /** Set when only a callback can reveal a payment: after this long without one, the bank has refunded it. */
  expiresAfterMinutes?: number;
  /** Returns the gateway's token for the payment. */
  create(request: PaymentRequest): Promise<string>;
  payUrl(token: string): string;
  /** A callback proves nothing. At most it names a receipt to verify. */
  receiptIn?(callback: Record<string, unknown>): string | undefined;
  /** Takes the money if it was paid, and can be repeated. */
  verify(payment: Payment): Promise<Verdict>;
  /** Whether the money went back to the payer. */
  reverse?(payment: Payment): Promise<boolean>;
}
