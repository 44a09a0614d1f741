import { gated } from '~/features/identity/gate';
import { OrderScreen } from '~/features/trading/order-screen';

export default gated('signed-in', OrderScreen);
