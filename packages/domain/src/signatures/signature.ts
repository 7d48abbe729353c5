import { type Context, entity, field, type Row, refuse } from '@trades/kernel';
import * as z from 'zod';
import { hashField } from '../invoicing/document';
import { hashOf } from '../invoicing/draft';
import { SIGNATURE } from '../media/kinds';

/** The sheet that is signed on. */
export const PAD = { width: 1000, height: 500 };
const EXTENT_MIN = PAD.width / 20;

/** Never changed or deleted. It holds what the signer was shown, so no later edit can come to stand above it. */
export const signature = entity('signatures', {
  fields: {
    projectId: field.ref('projects', 'archive'),
    purpose: field.oneOf('report_acceptance', 'quote_acceptance'),
    /** The report or the quote, as `purpose` says. */
    subjectId: field.id(),
    /** The whole crew gets this, so it holds no price. */
    shown: field.json(z.record(z.string(), z.unknown())),
    /** Of `shown`. */
    contentHash: hashField,
    signerName: field.name(120),
    image: field.file(SIGNATURE),
    signedAt: field.instant(),
    /** Whose device it was. */
    witnessId: field.ref('users', 'archive'),
  },
  workerSees: { granted: 'projectId' },
  indexed: ['subjectId'],
});

export type Signature = Row<typeof signature>;

/** What the pad gives. */
export const signing = signature.schema
  .pick({ signerName: true, image: true })
  .extend({ signatureId: field.id().schema });
export type Signing = z.infer<typeof signing>;

export function addSignature(
  { tx, actor, at }: Context,
  { signatureId: id, signerName, image }: Signing,
  subject: Pick<Signature, 'projectId' | 'purpose' | 'subjectId' | 'shown'>,
): Promise<void> {
  const contentHash = hashOf(subject.shown);
  return tx.insert(signature, {
    ...subject,
    id,
    signerName,
    image,
    contentHash,
    signedAt: at,
    witnessId: actor.userId,
  });
}

/** A stray touch is no signature either. */
export function checkDrawn(strokes: readonly { points: readonly [number, number][] }[]): void {
  const isLine = ({ points }: (typeof strokes)[number]) => {
    const [startX, startY] = points[0] ?? [0, 0];
    return points.some(([x, y]) => Math.hypot(x - startX, y - startY) >= EXTENT_MIN);
  };
  if (!strokes.some(isLine)) refuse('signature.empty');
}
