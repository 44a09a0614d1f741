export { TermsScreen as default } from '~/features/identity/terms-screen';
