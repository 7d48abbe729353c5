import type { Model } from '@trades/kernel';
import { acceptance, noteAcceptance } from './acceptance';
import { acceptanceRequest, requestAcceptance, withdrawRequest } from './request';
import { sendConfirmation } from './send';
import { signQuote } from './sign';

export const acceptances: Model = {
  entities: [acceptanceRequest, acceptance],
  commands: [requestAcceptance, withdrawRequest, signQuote, noteAcceptance, sendConfirmation],
};
