export { ReceiptsScreen as default } from '@/components/statements/receipts-screen';
