export { PayoutsScreen as default } from '@/components/payouts/payouts-screen';
