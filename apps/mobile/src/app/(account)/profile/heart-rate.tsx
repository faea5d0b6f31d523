export { PairingScreen as default } from '../../../features/heart-rate/pairing-screen';
