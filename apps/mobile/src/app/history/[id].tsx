import { gated } from '~/features/identity/gate';
import { TransactionScreen } from '~/features/portfolio/history-screens';

export default gated('signed-in', TransactionScreen);
