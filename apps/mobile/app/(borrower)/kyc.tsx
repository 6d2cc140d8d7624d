export { KycScreen as default } from '@/components/kyc/kyc-screen';
