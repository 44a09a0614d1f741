import type { TransferProvider } from './index.ts';

/** Nothing public describes ZarSpar's interface, so a live transfer waits in the console for a person. */
export const operatorRunTransfers: TransferProvider = {
  operatorRun: true,
  submit: async () => ({ state: 'pending' }),
  status: async () => ({ state: 'pending' }),
  receive: async () => [],
};
