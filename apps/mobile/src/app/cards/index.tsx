import { CardsScreen } from '~/features/cards/card-screens';
import { gated } from '~/features/identity/gate';

export default gated('signed-in', CardsScreen);
