import { gated } from '~/features/identity/gate';
import { ConsultationScreen } from '~/features/learn/learn-screens';

export default gated('signed-in', ConsultationScreen);
