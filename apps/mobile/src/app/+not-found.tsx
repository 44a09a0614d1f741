export { NotFoundScreen as default } from '~/shell/fault-screens';
