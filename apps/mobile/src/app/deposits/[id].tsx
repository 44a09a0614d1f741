import { DepositScreen } from '~/features/deposits/deposit-screen';
import { gated } from '~/features/identity/gate';

export default gated('signed-in', DepositScreen);
