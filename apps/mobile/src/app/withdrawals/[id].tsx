import { gated } from '~/features/identity/gate';
import { WithdrawalScreen } from '~/features/withdrawals/withdrawal-screen';

export default gated('signed-in', WithdrawalScreen);
