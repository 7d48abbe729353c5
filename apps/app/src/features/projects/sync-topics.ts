import { project } from '@trades/domain/projects/project';
import { task } from '@trades/domain/projects/task';
import { defineTexts } from '../../platform/language/texts';
import { topic } from '../sync/topic';

const projectTexts = defineTexts({
  en: {
    create: 'New project',
    patch: 'Project changed',
    delete: 'Project deleted',
    'field.title': 'Title',
    'field.customerId': 'Customer',
    'field.siteAddress': 'Site address',
    'field.description': 'Scope of work',
    'field.status': 'Status',
    'field.startDate': 'Start',
    'field.endDate': 'End',
    'field.vobRule': 'Measured by VOB rules',
    'status.planned': 'Planned',
    'status.active': 'Active',
    'status.done': 'Done',
    'status.archived': 'Archived',
  },
  de: {
    create: 'Neues Projekt',
    patch: 'Projekt geändert',
    delete: 'Projekt gelöscht',
    'field.title': 'Titel',
    'field.customerId': 'Kunde',
    'field.siteAddress': 'Baustelle',
    'field.description': 'Leistungsumfang',
    'field.status': 'Status',
    'field.startDate': 'Beginn',
    'field.endDate': 'Ende',
    'field.vobRule': 'Aufmaß nach VOB',
    'status.planned': 'Geplant',
    'status.active': 'In Arbeit',
    'status.done': 'Abgeschlossen',
    'status.archived': 'Archiviert',
  },
});

const taskTexts = defineTexts({
  en: {
    create: 'New task',
    patch: 'Task changed',
    delete: 'Task deleted',
    'field.title': 'Task',
    'field.projectId': 'Project',
    'field.assigneeId': 'Assigned to',
    'field.dueDate': 'Due',
    'field.done': 'Done',
  },
  de: {
    create: 'Neue Aufgabe',
    patch: 'Aufgabe geändert',
    delete: 'Aufgabe gelöscht',
    'field.title': 'Aufgabe',
    'field.projectId': 'Projekt',
    'field.assigneeId': 'Zuständig',
    'field.dueDate': 'Fällig',
    'field.done': 'Erledigt',
  },
});

export const syncTopics = [
  topic({
    entity: project,
    texts: projectTexts,
    namedBy: ['title'],
    href: ({ id }) => `/projects/${id}`,
    fixHref: ({ id }, verb) => ({ create: '/projects', patch: `/projects/${id}` })[verb],
  }),
  topic({
    entity: task,
    texts: taskTexts,
    namedBy: ['title', 'projectId'],
    fixHref: ({ projectId }, verb) => verb !== 'delete' && `/projects/${projectId}`,
  }),
];
