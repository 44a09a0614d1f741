import { CardsScreen } from '~/features/cards/cards-screen';
import { gated } from '~/features/identity/gate';

export default gated('signed-in', CardsScreen);
