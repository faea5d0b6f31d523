export { MapScreen as default } from '@/features/map/markers/map-screen';
