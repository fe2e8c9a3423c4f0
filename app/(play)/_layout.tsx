export { PlayScreen as default } from '@/src/components/play/PlayScreen';
