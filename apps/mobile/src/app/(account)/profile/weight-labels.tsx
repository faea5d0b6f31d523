export { WeightLabelsScreen as default } from '../../../features/weights/weight-labels-screen';
