export { ReservesScreen as default } from '~/features/reserves/reserves-screen';
