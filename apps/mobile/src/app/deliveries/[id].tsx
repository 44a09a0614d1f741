import { DeliveryDetailScreen } from '~/features/delivery/delivery-screens';
import { gated } from '~/features/identity/gate';

export default gated('signed-in', DeliveryDetailScreen);
