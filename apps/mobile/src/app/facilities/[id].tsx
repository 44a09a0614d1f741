import { FacilityScreen } from '~/features/facility/facility-screen';
import { gated } from '~/features/identity/gate';

export default gated('signed-in', FacilityScreen);
