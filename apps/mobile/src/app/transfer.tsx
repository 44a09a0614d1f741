import { gated } from '~/features/identity/gate';
import { NewTransferScreen } from '~/features/transfers/new-transfer-screen';

export default gated('verified', NewTransferScreen);
