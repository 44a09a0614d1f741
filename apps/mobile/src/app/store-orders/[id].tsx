import { gated } from '~/features/identity/gate';
import { StoreOrderScreen } from '~/features/store/store-order-screen';

export default gated('signed-in', StoreOrderScreen);
