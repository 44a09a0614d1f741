import { gated } from '~/features/identity/gate';
import { StoreOrdersScreen } from '~/features/store/store-orders-screen';

export default gated('signed-in', StoreOrdersScreen);
