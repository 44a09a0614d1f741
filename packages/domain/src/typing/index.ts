export * from './amounts.ts';
export * from './dates.ts';
export * from './parsed.ts';
export * from './text.ts';
