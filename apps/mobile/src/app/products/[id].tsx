export { ProductScreen as default } from '~/features/store/store-screens';
