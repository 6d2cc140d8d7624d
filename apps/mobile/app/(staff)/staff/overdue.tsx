export { OverdueScreen as default } from '@/components/collections/overdue-screen';
