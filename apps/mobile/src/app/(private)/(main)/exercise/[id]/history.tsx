export { ExerciseHistoryScreen as default } from '../../../../../features/exercises/exercise-history-screen';
