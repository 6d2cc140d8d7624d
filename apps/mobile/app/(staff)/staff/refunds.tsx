export { RefundsScreen as default } from '@/components/corrections/refunds-screen';
