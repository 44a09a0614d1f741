import { gated } from '~/features/identity/gate';
import { NoticesScreen } from '~/features/notices/notices-screen';

export default gated('signed-in', NoticesScreen);
