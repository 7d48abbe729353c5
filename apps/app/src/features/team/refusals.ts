import { defineTexts } from '../../platform/language/texts';

export const refusals = defineTexts({
  en: {
    'team.lastAdmin': 'Someone must keep the office role. Give it to another person first.',
    'team.alreadyMember': 'Someone in your team already has this address. If they were deactivated, reactivate them.',
    'team.memberInactive': 'This person is deactivated. Reactivate them first.',
  },
  de: {
    'team.lastAdmin': 'Jemand muss die Rolle „Büro“ behalten. Geben Sie sie zuerst einer anderen Person.',
    'team.alreadyMember':
      'Diese Adresse gehört schon jemandem im Team. Ist die Person deaktiviert, aktivieren Sie sie wieder.',
    'team.memberInactive': 'Diese Person ist deaktiviert. Aktivieren Sie sie zuerst wieder.',
  },
});
