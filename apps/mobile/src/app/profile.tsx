import { gated } from '~/features/identity/gate';
import { ProfileScreen } from '~/features/identity/profile-screen';

export default gated('signed-in', ProfileScreen);
