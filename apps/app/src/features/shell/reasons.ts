import type { Language } from '@trades/domain/company/contact';
import { refusals as general } from '../../platform/language/refusals';
import { defineTexts } from '../../platform/language/texts';
import { refusals as absences } from '../absences/refusals';
import { refusals as acceptance } from '../acceptance/refusals';
import { refusals as accounts } from '../accounts/refusals';
import { refusals as chat } from '../chat/refusals';
import { refusals as company } from '../company/refusals';
import { refusals as invoicing } from '../invoicing/refusals';
import { refusals as measurements } from '../measurements/refusals';
import { refusals as media } from '../media/refusals';
import { refusals as notifications } from '../notifications/refusals';
import { refusals as planning } from '../planning/refusals';
import { refusals as projects } from '../projects/refusals';
import { refusals as reports } from '../reports/refusals';
import { refusals as signatures } from '../signatures/refusals';
import { refusals as sync } from '../sync/refusals';
import { refusals as team } from '../team/refusals';
import { refusals as time } from '../time/refusals';
import { refusals as timesheets } from '../timesheets/refusals';

const FEATURES = [
  general,
  accounts,
  chat,
  company,
  invoicing,
  acceptance,
  measurements,
  media,
  notifications,
  planning,
  projects,
  reports,
  signatures,
  sync,
  team,
  time,
  timesheets,
  absences,
];

const merged = (language: Language) =>
  Object.fromEntries(FEATURES.flatMap(({ sentences }) => Object.entries(sentences[language])));

export const reasons = defineTexts({ en: merged('en'), de: merged('de') });
