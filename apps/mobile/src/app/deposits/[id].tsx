import { DepositResultScreen } from '~/features/deposits/deposit-screens';
import { gated } from '~/features/identity/gate';

export default gated('signed-in', DepositResultScreen);
