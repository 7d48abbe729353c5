import type { Operation } from '@trades/sync/protocol';
import { syncTopics as absences } from '../absences/sync-topics';
import { syncTopics as acceptance } from '../acceptance/sync-topics';
import { syncTopics as chat } from '../chat/sync-topics';
import { syncTopics as company } from '../company/sync-topics';
import { syncTopics as customers } from '../customers/sync-topics';
import { syncTopics as deliveries } from '../deliveries/sync-topics';
import { syncTopics as invoicing } from '../invoicing/sync-topics';
import { syncTopics as measurements } from '../measurements/sync-topics';
import { syncTopics as media } from '../media/sync-topics';
import { syncTopics as planning } from '../planning/sync-topics';
import { syncTopics as projects } from '../projects/sync-topics';
import { syncTopics as reports } from '../reports/sync-topics';
import { syncTopics as team } from '../team/sync-topics';
import { syncTopics as time } from '../time/sync-topics';
import { syncTopics as timesheets } from '../timesheets/sync-topics';

const TOPICS = [
  chat,
  company,
  customers,
  deliveries,
  invoicing,
  acceptance,
  measurements,
  media,
  planning,
  projects,
  reports,
  team,
  time,
  timesheets,
  absences,
].flat();

export const topicOfEntity = (name?: string) => TOPICS.find(({ entity }) => entity.name === name);

export const topicOfCommand = (name: string) =>
  TOPICS.find(({ commands }) => commands?.some((each) => each.name === name));

export const topicOf = (operation: Operation) =>
  operation.kind === 'command' ? topicOfCommand(operation.name) : topicOfEntity(operation.entity);
