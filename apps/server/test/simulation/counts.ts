import type { Counts } from './run.ts';

function add(sum: Record<string, number>, more: Record<string, number>): Record<string, number> {
  return { ...sum, ...Object.fromEntries(Object.entries(more).map(([key, count]) => [key, (sum[key] ?? 0) + count])) };
}

export function addCounts(all: Counts[]): Counts {
  const sum: Counts = { commands: {}, events: {} };
  for (const { commands, events } of all) {
    for (const [kind, outcomes] of Object.entries(commands))
      sum.commands[kind] = add(sum.commands[kind] ?? {}, outcomes);
    sum.events = add(sum.events, events);
  }
  return sum;
}

export function commandsIn({ commands }: Counts): number {
  return Object.values(commands)
    .flatMap(Object.values)
    .reduce((sum, count) => sum + count, 0);
}

export function describeCounts({ commands, events }: Counts): string {
  const words = (counts: Record<string, number>): string[] =>
    Object.entries(counts)
      .sort(([, a], [, b]) => b - a)
      .map(([name, count]) => `${name} ${count}`);
  const kinds = Object.entries(commands).map(([kind, outcomes]) => `${kind}: ${words(outcomes).join(', ')}`);
  return [...kinds.sort(), '', ...words(events).sort()].join('\n');
}
