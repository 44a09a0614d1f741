export * from './banking.ts';
export * from './banks.ts';
export * from './personal.ts';
