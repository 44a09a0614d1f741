import { gated } from '~/features/identity/gate';
import { ConsultationScreen } from '~/features/learn/consultation-screen';

export default gated('signed-in', ConsultationScreen);
