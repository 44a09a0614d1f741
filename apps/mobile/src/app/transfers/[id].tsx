import { gated } from '~/features/identity/gate';
import { TransferScreen } from '~/features/transfers/transfer-screen';

export default gated('signed-in', TransferScreen);
