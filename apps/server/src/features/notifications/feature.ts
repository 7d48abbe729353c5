import { describePush, subscribePush, unsubscribePush } from '@trades/domain/notifications/api';
import { user } from '@trades/domain/team/user';
import { refuse } from '@trades/kernel';
import { systemNetwork } from '../../platform/dial';
import type { Feature } from '../../platform/feature';
import { changesOf } from './changes';
import { announceMessages } from './chat';
import { clockReminderJob, watchClocks } from './clock';
import { deliveryJobs } from './deliver';
import { recordNews } from './record';
import { ofSession, ofUser, subscribe, unsubscribe } from './subscriptions';
import { createWebPush } from './web-push';

export const notificationsFeature: Feature = (services) => {
  const { db, jobs, settings } = services;
  const webPush = createWebPush(services, systemNetwork);
  return {
    jobs: [...deliveryJobs(services, webPush), clockReminderJob(services)],

    async onApplied(context, effects) {
      const cause = { ...context, effects, jobs };
      for (const { after } of await changesOf(cause, user)) {
        if (after?.active === false) await unsubscribe(cause.db, ofUser(cause.actor.companyId, after.id));
      }
      if (cause.replay) return;
      await recordNews(cause);
      await announceMessages(cause);
      await watchClocks(cause);
    },

    routes({ serve, limit }) {
      const countSubscription = limit({ max: 60, windowMinutes: 15 });

      serve(describePush, async () => ({
        vapidKey: webPush.publicKey,
        expoProjectId: settings.expoPush?.projectId ?? null,
      }));

      serve(subscribePush, async ({ body: { target, language }, caller, request }) => {
        await countSubscription(request, caller.userId);
        if (target.service === 'web') await webPush.check(target);
        else if (!settings.expoPush) refuse('notifications.noExpoPush');
        await subscribe(db, caller.sessionId, target, language);
        return {};
      });

      serve(unsubscribePush, async ({ caller }) => {
        await unsubscribe(db, ofSession(caller.sessionId));
        return {};
      });
    },
  };
};
