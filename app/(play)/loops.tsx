export { LoopsPanel as default } from '@/src/components/panels/LoopsPanel';
