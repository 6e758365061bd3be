export { FilteredEntriesScreen as default } from '../../../features/journal/filtered-entries-screen';
