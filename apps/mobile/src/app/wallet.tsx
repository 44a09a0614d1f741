import { gated } from '~/features/identity/gate';
import { WalletScreen } from '~/features/portfolio/wallet-screen';

export default gated('signed-in', WalletScreen);
