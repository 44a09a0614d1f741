const plainPages = [
  '',
  'approvals',
  'customers',
  'kyc',
  'cards',
  'prices',
  'deposits',
  'withdrawals',
  'paya',
  'facilities',
  'books',
  'books?tab=journal',
  'books?tab=close',
  'vault',
  'transfers',
  'deliveries',
  'store-orders',
  'products',
  'chat',
  'slots',
  'articles',
  'settings',
  'holidays',
  'operators',
  'audit',
];

/** The address of every page of the console. */
export function consolePages(customerId: string): string[] {
  return [...plainPages, `customers/${customerId}`, `chat?customer=${customerId}`];
}
