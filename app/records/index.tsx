export { JournalListScreen as default } from '../../src/screens/journalList/JournalListScreen';
