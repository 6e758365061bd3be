export { NewEntryScreen as default } from '../../../../features/entry-editor/new-entry-screen';
