export { FirstHabitScreen as default } from '@/features/onboarding/first-habit-screen';
