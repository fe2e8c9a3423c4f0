export { TempoPanel as default } from '@/src/components/panels/TempoPanel';
