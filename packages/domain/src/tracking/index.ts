const EPOCH_MS = Date.UTC(2020, 0, 1);

/**
 * The fifteen digits that a customer reads to support: a version 7 id's millisecond and the end of its counter.
 * They are derived rather than stored, so they cost a trade nothing and are found through the id's own index.
 */
export function trackingNumber(id: string): string {
  const hex = id.replaceAll('-', '');
  const milliseconds = Number.parseInt(hex.slice(0, 12), 16) - EPOCH_MS;
  const counter = Number.parseInt(hex.slice(18, 22), 16) >> 2;
  return `${String(milliseconds).padStart(12, '0')}${String(counter % 1000).padStart(3, '0')}`;
}

/** The millisecond in which the id behind a tracking number was made; undefined when the digits are not one. */
export function trackedInstant(digits: string): Date | undefined {
  return /^\d{15}$/.test(digits) ? new Date(Number(digits.slice(0, 12)) + EPOCH_MS) : undefined;
}
