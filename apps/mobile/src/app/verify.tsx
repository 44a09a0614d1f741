import { gated } from '~/features/identity/gate';
import { VerifyScreen } from '~/features/kyc/verify-screen';

export default gated('signed-in', VerifyScreen);
