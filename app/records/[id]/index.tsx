export { JournalDetailScreen as default } from '../../../src/screens/journalDetail/JournalDetailScreen';
