export { EligibilityScreen as default } from '@/components/kyc/eligibility-screen';
