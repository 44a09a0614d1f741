import { gated } from '~/features/identity/gate';
import { NewWithdrawalScreen } from '~/features/withdrawals/new-withdrawal-screen';

export default gated('verified', NewWithdrawalScreen);
