export { EventEditorScreen as default } from '@/features/map/events/event-editor-screen';
