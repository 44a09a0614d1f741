import { gated } from '~/features/identity/gate';
import { PortfolioScreen } from '~/features/portfolio/portfolio-screen';

export default gated('signed-in', PortfolioScreen, { tab: true });
