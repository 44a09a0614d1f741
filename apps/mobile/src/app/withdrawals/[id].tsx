import { gated } from '~/features/identity/gate';
import { WithdrawalScreen } from '~/features/withdrawals/withdrawal-screens';

export default gated('signed-in', WithdrawalScreen);
