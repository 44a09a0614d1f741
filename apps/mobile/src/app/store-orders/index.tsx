import { gated } from '~/features/identity/gate';
import { StoreOrdersScreen } from '~/features/store/store-order-screens';

export default gated('signed-in', StoreOrdersScreen);
