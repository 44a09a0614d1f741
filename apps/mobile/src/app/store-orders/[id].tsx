import { gated } from '~/features/identity/gate';
import { StoreOrderScreen } from '~/features/store/store-order-screens';

export default gated('signed-in', StoreOrderScreen);
