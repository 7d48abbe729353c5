export { SheetScreen as default } from '../../../features/measurements/sheet-screen';
