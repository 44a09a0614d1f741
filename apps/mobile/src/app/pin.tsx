import { gated } from '~/features/identity/gate';
import { PinScreen } from '~/features/identity/pin-screen';

export default gated('signed-in', PinScreen);
