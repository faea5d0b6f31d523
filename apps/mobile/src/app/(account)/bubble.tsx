export { BubbleScreen as default } from '../../features/bubble/bubble-screen';
