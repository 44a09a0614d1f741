import { gated } from '~/features/identity/gate';
import { WithdrawScreen } from '~/features/withdrawals/withdrawal-screens';

export default gated('verified', WithdrawScreen);
