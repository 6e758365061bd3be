export { PanicScreen as default } from '../features/panic/panic-screen';
