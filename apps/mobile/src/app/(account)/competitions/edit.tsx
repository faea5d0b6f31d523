export { CompetitionEditorScreen as default } from '@/features/competitions/editor/competition-editor-screen';
