export { DeleteDataScreen as default } from '@/features/data-deletion/delete-data-screen';
