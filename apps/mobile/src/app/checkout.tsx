import { gated } from '~/features/identity/gate';
import { CheckoutScreen } from '~/features/store/checkout-screen';

export default gated('verified', CheckoutScreen);
