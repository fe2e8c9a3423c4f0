export { KeyPanel as default } from '@/src/components/panels/KeyPanel';
