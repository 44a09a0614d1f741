import { gated } from '~/features/identity/gate';
import { TransferResultScreen } from '~/features/transfers/transfer-screens';

export default gated('signed-in', TransferResultScreen);
