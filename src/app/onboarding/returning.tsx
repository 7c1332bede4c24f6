export { ReturningUserScreen as default } from '@/features/returning-user/returning-user-screen';
