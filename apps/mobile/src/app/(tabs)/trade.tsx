export { TradeScreen as default } from '~/features/trading/trade-screen';
