export { ChartScreen as default } from '~/features/prices/chart-screen';
