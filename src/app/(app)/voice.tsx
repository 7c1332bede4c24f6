export { VoiceScreen as default } from '@/features/people/voice-screen';
