import { gated } from '~/features/identity/gate';
import { OrderScreen } from '~/features/trading/orders-screens';

export default gated('signed-in', OrderScreen);
