export { PauseScreen as default } from '@/components/pause/PauseScreen';
