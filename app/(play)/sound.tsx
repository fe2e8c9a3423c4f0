export { SoundPanel as default } from '@/src/components/panels/SoundPanel';
