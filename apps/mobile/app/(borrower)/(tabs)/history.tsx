export { HistoryScreen as default } from '@/components/loan/history-screen';
