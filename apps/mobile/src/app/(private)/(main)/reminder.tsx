export { ReminderScreen as default } from '../../../features/reminders/reminder-screen';
