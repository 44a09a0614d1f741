import { CardScreen } from '~/features/cards/card-screen';
import { gated } from '~/features/identity/gate';

export default gated('signed-in', CardScreen);
