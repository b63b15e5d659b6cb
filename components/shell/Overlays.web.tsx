export { Toasts as Overlays } from '@/components/ui/Toasts';
