import { gated } from '~/features/identity/gate';
import { AlertsScreen } from '~/features/savings/alerts-screen';

export default gated('verified', AlertsScreen);
