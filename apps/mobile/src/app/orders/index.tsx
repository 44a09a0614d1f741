import { gated } from '~/features/identity/gate';
import { OrdersScreen } from '~/features/trading/orders-screen';

export default gated('signed-in', OrdersScreen);
