export { AbsencesScreen as default } from '../../../features/absences/absences-screen';
