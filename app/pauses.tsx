export { PastPausesScreen as default } from '@/components/pause/PastPausesScreen';
