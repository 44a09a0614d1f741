import type { Day } from '@goldsilver/domain/calendar';

/** `unavailable` neither approves nor rejects: an operator decides. */
export type Ownership = 'match' | 'mismatch' | 'unavailable';

export interface Person {
  nationalId: string;
  birthDate: Day;
}

/** No call throws. */
export interface OwnershipInquiry {
  ownsMobile(person: Person, phone: string): Promise<Ownership>;
  ownsCard(person: Person, cardNumber: string): Promise<Ownership>;
  ownsSheba(person: Person, sheba: string): Promise<Ownership>;
  shebaOfCard(cardNumber: string): Promise<string | undefined>;
}
