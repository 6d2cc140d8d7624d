export { HolidaysScreen as default } from '@/components/holidays/holidays-screen';
