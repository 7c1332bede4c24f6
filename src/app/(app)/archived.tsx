export { ArchivedScreen as default } from '@/features/habits/list/archived-screen';
