export { CaptureScreen as default } from '@/components/kyc/capture-screen';
