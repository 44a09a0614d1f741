import { gated } from '~/features/identity/gate';
import { TransactionScreen } from '~/features/portfolio/transaction-screen';

export default gated('signed-in', TransactionScreen);
