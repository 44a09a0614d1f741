import { gated } from '~/features/identity/gate';
import { HistoryScreen } from '~/features/portfolio/history-screen';

export default gated('signed-in', HistoryScreen);
