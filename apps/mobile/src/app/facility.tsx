import { NewFacilityScreen } from '~/features/facility/new-facility-screen';
import { gated } from '~/features/identity/gate';

export default gated('verified', NewFacilityScreen);
