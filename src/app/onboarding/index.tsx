export { NameStepScreen as default } from '@/features/onboarding/name-step-screen';
