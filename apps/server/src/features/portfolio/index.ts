import type { Feature } from '../feature.ts';
import { routes } from './routes.ts';

export { historyQuery, listTransactions, transactionSchema } from './read-history.ts';
export { portfolioSchema, readPortfolio } from './read-portfolio.ts';

export const portfolio: Feature = { name: 'portfolio', routes };
