export { PhoneScreen as default } from '@/components/auth/phone-screen';
