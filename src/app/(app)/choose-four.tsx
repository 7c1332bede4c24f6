export { ChooseFourScreen as default } from '@/features/habits/list/choose-four-screen';
