import type { Ownership, OwnershipInquiry } from './index.ts';

const noAnswer = async (): Promise<Ownership> => 'unavailable';

/** For a dealer with no inquiry provider: every check goes to an operator. */
export const operatorRunInquiry: OwnershipInquiry = {
  ownsMobile: noAnswer,
  ownsCard: noAnswer,
  ownsSheba: noAnswer,
  shebaOfCard: async () => undefined,
};
