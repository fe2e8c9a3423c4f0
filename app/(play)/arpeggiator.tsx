export { ArpeggiatorPanel as default } from '@/src/components/panels/ArpeggiatorPanel';
