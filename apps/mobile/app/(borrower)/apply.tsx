export { ApplyScreen as default } from '@/components/calculator/apply-screen';
