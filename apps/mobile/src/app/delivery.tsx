import { DeliveryScreen } from '~/features/delivery/delivery-screens';
import { gated } from '~/features/identity/gate';

export default gated('verified', DeliveryScreen);
