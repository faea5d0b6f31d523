export { BubbleScreen as default } from '@/features/training/bubble/bubble-screen';
