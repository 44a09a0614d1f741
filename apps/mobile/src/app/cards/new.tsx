import { NewCardScreen } from '~/features/cards/card-screens';
import { gated } from '~/features/identity/gate';

export default gated('verified', NewCardScreen);
