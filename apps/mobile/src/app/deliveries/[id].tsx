import { DeliveryScreen } from '~/features/delivery/delivery-screen';
import { gated } from '~/features/identity/gate';

export default gated('signed-in', DeliveryScreen);
