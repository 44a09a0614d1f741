import { gated } from '~/features/identity/gate';
import { OrdersScreen } from '~/features/trading/orders-screens';

export default gated('signed-in', OrdersScreen);
