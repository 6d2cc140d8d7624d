export { DeletionGuide as default } from '@/components/settings/deletion-guide';
