export { OutdoorScreen as default } from '../../features/outdoor/outdoor-screen';
