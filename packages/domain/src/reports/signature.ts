import { entity, field } from '@trades/kernel';

export const signature = entity('signatures', {
  fields: {
    projectId: field.ref('projects', 'archive'),
    purpose: field.oneOf('report_acceptance', 'quote_acceptance'),
    /** The report or the quote, as `purpose` says. */
    subjectId: field.id(),
    /** The hash of what the signer was shown. */
    contentHash: field.name(64),
    signerName: field.name(120),
    imageHash: field.name(64),
    signedAt: field.instant(),
  },
  workerSees: { granted: 'projectId' },
});
