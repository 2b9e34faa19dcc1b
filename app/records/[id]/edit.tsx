export { JournalEditorScreen as default } from '../../../src/screens/journalEditor/JournalEditorScreen';
