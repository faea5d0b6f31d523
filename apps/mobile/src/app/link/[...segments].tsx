export { LinkScreen as default } from '@/shell/link-screen';
