import { gated } from '~/features/identity/gate';
import { HistoryScreen } from '~/features/portfolio/history-screens';

export default gated('signed-in', HistoryScreen);
