import { NewDeliveryScreen } from '~/features/delivery/new-delivery-screen';
import { gated } from '~/features/identity/gate';

export default gated('verified', NewDeliveryScreen);
