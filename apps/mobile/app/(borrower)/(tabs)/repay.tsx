export { RepayScreen as default } from '@/components/repay/repay-screen';
