export { BorrowerSettings as default } from '@/components/settings/borrower-settings';
