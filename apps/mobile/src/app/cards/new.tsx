import { NewCardScreen } from '~/features/cards/new-card-screen';
import { gated } from '~/features/identity/gate';

export default gated('verified', NewCardScreen);
