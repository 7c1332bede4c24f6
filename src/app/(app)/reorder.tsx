export { ReorderScreen as default } from '@/features/habits/list/reorder-screen';
