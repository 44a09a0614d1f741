import { gated } from '~/features/identity/gate';
import { TransferScreen } from '~/features/transfers/transfer-screens';

export default gated('verified', TransferScreen);
