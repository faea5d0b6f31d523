export { PairingScreen as default } from '@/features/account/heart-rate-pairing/pairing-screen';
