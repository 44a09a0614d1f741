// Prints the sandbox's sample price file: a seeded random walk that ends near the real levels of late 2026.
import { addDays } from '@goldsilver/domain/calendar';

const DAYS = 380;
const lastCloses = { gold: 261_500_000, silver: 4_900_000 };

let seed = 1405;
function random(): number {
  seed = (seed * 48_271) % 2_147_483_647;
  return seed / 2_147_483_647;
}

const lines = ['Generated sample prices for the sandbox. They are not market data.', 'metal,date,open,high,low,close'];
for (const [metal, last] of Object.entries(lastCloses)) {
  const rows: string[] = [];
  for (let back = 0, close = last; back < DAYS; back++) {
    const open = close * (1 - 0.0013 + (random() + random() - 1) * 0.022);
    const figures = [
      open,
      Math.max(open, close) * (1.002 + random() * 0.006),
      Math.min(open, close) * (0.998 - random() * 0.006),
      close,
    ];
    rows.unshift(
      [metal, addDays('2026-12-31', -back), ...figures.map((figure) => Math.round(figure / 100) * 100)].join(),
    );
    close = open;
  }
  lines.push(...rows);
}
console.log(lines.join('\n'));
