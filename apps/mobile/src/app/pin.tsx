import { gated } from '~/features/identity/gate';
import { PinScreen } from '~/features/identity/pin-screens';

export default gated('signed-in', PinScreen);
