export { CompetitionEditorScreen as default } from '../../../features/competition-editor/competition-editor-screen';
