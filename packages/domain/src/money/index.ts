export * from './amounts.ts';
export * from './holding.ts';
export * from './trade.ts';
