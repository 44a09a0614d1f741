import { gated } from '~/features/identity/gate';
import { PlansScreen } from '~/features/savings/plans-screen';

export default gated('verified', PlansScreen);
