import { FacilityScreen } from '~/features/facility/facility-screens';
import { gated } from '~/features/identity/gate';

export default gated('verified', FacilityScreen);
