import * as z from 'zod';
import { LANGUAGES } from '../company/contact';
import { endpoint } from '../endpoint';

export const webTarget = z.object({
  service: z.literal('web'),
  endpoint: z.url({ protocol: /^https$/, normalize: true }).max(2000),
  keys: z.object({ p256dh: z.base64url().length(87), auth: z.base64url().length(22) }),
});
const expoTarget = z.object({
  service: z.literal('expo'),
  token: z.string().regex(/^Expo(nent)?PushToken\[[!-~]{1,200}\]$/),
});
const pushTarget = z.discriminatedUnion('service', [webTarget, expoTarget]);

export type WebTarget = z.infer<typeof webTarget>;
export type PushTarget = z.infer<typeof pushTarget>;

export const describePush = endpoint({
  method: 'GET',
  path: '/push/services',
  summary: 'Get what a device needs to register with its push service',
  access: 'member',
  response: z.object({
    vapidKey: z.string().describe('The server’s public key for Web Push'),
    expoProjectId: z.string().nullable().describe('`null` unless the operator has set up Expo push'),
  }),
});
export type PushServices = z.infer<typeof describePush.response>;

export const subscribePush = endpoint({
  method: 'PUT',
  path: '/push/subscription',
  summary: 'Have the caller’s notifications pushed to a device, for as long as this session lasts',
  access: 'member',
  body: z.object({ target: pushTarget, language: z.enum(LANGUAGES) }),
  response: z.object({}),
});

export const unsubscribePush = endpoint({
  method: 'DELETE',
  path: '/push/subscription',
  summary: 'End this session’s push notifications',
  access: 'member',
  response: z.object({}),
});
