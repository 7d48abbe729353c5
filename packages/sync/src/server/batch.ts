import { field, type Model, type Refusal, refuse } from '@trades/kernel';
import { applyOperation } from '../apply';
import { commandNamed, entityNamed } from '../lookup';
import { type Operation, operation as operationSchema, type PushRequest } from '../protocol';
import type { OpenCommit } from './commit';
import { correctedTime, overruledFields, winningChanges } from './merge';
import type { AppliedListener, Caller, RejectionListener, ServerContext, ServerPart } from './parts';
import { workerReach } from './reach';
import { findReceipts, type Receipt, storeReceipts } from './receipts';

export interface Rules {
  model: Model;
  parts?: ServerPart[];
  onApplied?: AppliedListener;
  onRejected?: RejectionListener;
}

const ROW_ID = field.id().schema;

export type Sent = PushRequest['operations'][number];

export interface Push {
  caller: Caller;
  request: PushRequest;
  receivedAtMs: number;
}

/** Applies operations within one commit. The first refusal is thrown, and takes the whole commit with it. */
export async function applyBatch(rules: Rules, commit: OpenCommit, push: Push, batch: Sent[]): Promise<Receipt[]> {
  const { model } = rules;
  const { reach, perform } = await performer(model, commit, push);
  const operations = new Map(batch.map((sent) => [sent, operationSchema.safeParse(sent).data]));
  commit.tx.expect([...operations.values()].flatMap((operation) => (operation && subjectOf(operation)) ?? []));

  const receipts = await onceEach(commit, push.caller, batch, async (sent) => {
    const operation = operations.get(sent) ?? refuse('sync.unknownOperation');
    if (!push.caller.active && !isEvidence(model, operation)) refuse('account.deactivated');
    if (operation.kind !== 'command') await reach?.checkRow(entityNamed(model, operation.entity), operation.rowId);

    const parts = rules.parts?.filter((part) => part.concerns(operation)) ?? [];
    const overruled: string[] = [];
    const touched = await perform(operation, parts, async (context) => {
      const editor = { at: context.at, deviceId: push.request.deviceId };
      await applyOperation(model, context, operation, (entity, { rowId, seenSeq }, changes, row) => {
        const winners = winningChanges(entity, commit.rows.editsOf(entity.name, rowId), changes, editor, seenSeq);
        overruled.push(...overruledFields(entity, changes, winners, row));
        return winners;
      });
    });
    return { result: { id: sent.id, status: 'applied', ...(overruled.length > 0 && { overruled }) }, touched };
  });

  const { tx, db, now } = commit;
  const context = { tx, db, now, actor: push.caller, replay: push.request.replay ?? false };
  await commit.edit({ at: now }, async () => rules.onApplied?.(context, [...tx.effects]));
  return receipts;
}

export async function rejectOne(rules: Rules, commit: OpenCommit, push: Push, sent: Sent, refusal: Refusal) {
  const { perform } = await performer(rules.model, commit, push);
  return onceEach(commit, push.caller, [sent], async () => {
    const operation = operationSchema.safeParse(sent).data;
    const touched = operation
      ? await perform(operation, [], async (context) => rules.onRejected?.(context, operation, refusal))
      : [];
    const { reason, details } = refusal;
    return { result: { id: sent.id, status: 'rejected', refusal: { reason, details } }, touched };
  });
}

/** Receipts are read under the company's lock, so two copies of a request cannot both apply. */
async function onceEach(commit: OpenCommit, caller: Caller, batch: Sent[], settle: (sent: Sent) => Promise<Receipt>) {
  const ids = batch.map(({ id }) => id);
  const receipts = await findReceipts(commit.db, caller, ids);
  const fresh: [Sent, Receipt][] = [];
  for (const sent of batch) {
    if (receipts.has(sent.id)) continue;
    const receipt = await settle(sent);
    receipts.set(sent.id, receipt);
    fresh.push([sent, receipt]);
  }
  await storeReceipts(commit, caller, fresh);
  return ids.map((id) => receipts.get(id) as Receipt);
}

async function performer(model: Model, commit: OpenCommit, { caller, request, receivedAtMs }: Push) {
  const { tx, db, now } = commit;
  // A deactivated admin hands in their own work, like anyone else, and nothing more.
  const actor = caller.active ? caller : ({ ...caller, role: 'worker' } as const);
  const reach = caller.role === 'worker' ? await workerReach(model, db, tx, actor) : undefined;

  function perform(operation: Operation, parts: ServerPart[], work: (context: ServerContext) => Promise<void>) {
    const at = correctedTime(operation.at, request.sentAt, receivedAtMs);
    return commit.edit({ at, deviceId: request.deviceId }, async (effects): Promise<Receipt['touched']> => {
      const context = { tx, db, now, actor, at, replay: request.replay ?? false };
      await work(context);
      await reach?.checkEffects(effects());
      for (const part of parts) await part.run(context, operation);
      return effects().map(({ entity, id }) => [entity, id]);
    });
  }
  return { reach, perform };
}

/** A command's `id`, by convention, names the row that it is about. */
const subjectOf = (operation: Operation): string | undefined =>
  operation.kind === 'command' ? ROW_ID.safeParse(operation.input.id).data : operation.rowId;

function isEvidence(model: Model, operation: Operation): boolean {
  if (operation.kind === 'command') return commandNamed(model, operation.name).evidence === true;
  return operation.kind !== 'delete' && entityNamed(model, operation.entity).edit?.evidence === true;
}
