import { describeServer, setUp } from '@trades/domain/accounts/api';
import type { Feature } from '../../platform/feature';
import { answerWithSession } from './cookie';
import { passwordRoutes } from './passwords';
import { countCompanies, setUpByLink } from './set-up';
import { signInRoutes } from './sign-in';
import { signInMailJob, signInMailRoutes } from './sign-in-mail';

export const accountsFeature: Feature = (services) => ({
  routes(http) {
    http.serve(describeServer, async () => ({
      product: 'trades' as const,
      setupPending: (await countCompanies(services.db)) === 0,
      signInMail: await services.mail.canSendForSignIn(),
    }));

    const countSetUp = http.limit({ max: 30, windowMinutes: 15 });
    http.serve(setUp, async (call) => {
      await countSetUp(call.request);
      return answerWithSession(services, call, await setUpByLink(services, call.body.token, call.body));
    });

    signInRoutes(http, services);
    signInMailRoutes(http, services);
    passwordRoutes(http, services);
  },
  jobs: [signInMailJob(services)],
});
