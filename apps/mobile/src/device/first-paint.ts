// Only the web build arrives in a page with prices. A phone shows its splash screen, which the router takes away.
import type { QueryClient } from '@tanstack/react-query';

export function takePricesFromPage(_queries: QueryClient): void {}

export function removeFirstPaint(): void {}
