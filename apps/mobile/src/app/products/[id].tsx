export { ProductScreen as default } from '~/features/store/product-screen';
