export { StatementsScreen as default } from '@/components/statements/statements-screen';
