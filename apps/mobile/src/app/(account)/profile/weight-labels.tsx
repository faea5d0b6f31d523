export { WeightLabelsScreen as default } from '@/features/training/weights/weight-labels-screen';
