export { LessonScreen as default } from '@/components/learn/LessonScreen';
