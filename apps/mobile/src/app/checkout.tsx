import { gated } from '~/features/identity/gate';
import { CheckoutScreen } from '~/features/store/cart-screens';

export default gated('verified', CheckoutScreen);
