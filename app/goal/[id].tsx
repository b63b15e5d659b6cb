export { GoalEditor as default } from '@/components/goals/GoalEditor';
