export { WordEditor as default } from '@/features/people/word-editor';
