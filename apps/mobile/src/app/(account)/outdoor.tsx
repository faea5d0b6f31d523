export { OutdoorScreen as default } from '@/features/training/outdoor/outdoor-screen';
