export { EditEntryScreen as default } from '../../../../../features/entry-editor/edit-entry-screen';
