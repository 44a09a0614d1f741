export { RecoveryScreen as default } from '~/features/kyc/recovery-screen';
