import type { Language } from '../company/contact';
import type { Absence } from './absence';

const en = { vacation: 'Vacation', sick: 'Sick', other: 'Other absence', inLieu: 'Time off in lieu' };
const de: typeof en = { vacation: 'Urlaub', sick: 'Krank', other: 'Sonstige Abwesenheit', inLieu: 'Freizeitausgleich' };

export const absenceName = ({ type, inLieu }: Pick<Absence, 'type' | 'inLieu'>, language: Language): string =>
  ({ en, de })[language][type === 'other' && inLieu ? 'inLieu' : type];
