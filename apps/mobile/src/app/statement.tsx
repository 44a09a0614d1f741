import { gated } from '~/features/identity/gate';
import { StatementScreen } from '~/features/statements/statement-screen';

export default gated('signed-in', StatementScreen);
