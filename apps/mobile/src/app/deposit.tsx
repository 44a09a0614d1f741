import { NewDepositScreen } from '~/features/deposits/new-deposit-screen';
import { gated } from '~/features/identity/gate';

export default gated('verified', NewDepositScreen);
