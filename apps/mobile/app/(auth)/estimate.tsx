export { EstimateScreen as default } from '@/components/calculator/estimate-screen';
