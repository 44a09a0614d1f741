export {
  type Asset,
  accountNames,
  customerAccounts,
  type DealerAccount,
  dealerAccounts,
  type Line,
  line,
} from './accounts.ts';
export { outsideLimits } from './amount-limits.ts';
export {
  type Balances,
  type Holding,
  lockCustomer,
  openAccounts,
  readBalances,
  readManyBalances,
  readTotals,
} from './balances.ts';
export { customerCaller, operatorCaller, systemCaller } from './callers.ts';
export type { Changes } from './changes.ts';
export { type BooksRules, checkBooks } from './check-books.ts';
export {
  type Authorise,
  type Caller,
  type CustomerCaller,
  type Decision,
  defineCommand,
  type Guard,
  loadNothing,
  type Moment,
} from './command.ts';
export { booksCheck, type Difference, persianAmount, reportFindings } from './findings.ts';
export { inParts } from './in-parts.ts';
export { type EntryKind, entryNames, transactionNames } from './names.ts';
export { belowMinimum, requestIdReused } from './refusals.ts';
export { fromStored } from './requests.ts';
export { resolveRequest } from './resolve-request.ts';
export { createRunner, LONGEST_COMMIT_MS, type Runner } from './runner.ts';
export { requestsPerMinute } from './settings.ts';
export {
  ledgerMigrations,
  type TransactionRow,
  type TransactionStatus,
  transactionStatuses,
  transactionTypes,
} from './tables.ts';
export type { Writes } from './writes.ts';
