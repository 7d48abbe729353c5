import { linkMedia } from '@trades/domain/media/api';
import { finishReport } from '@trades/domain/reports/progress';
import { report, reportItem } from '@trades/domain/reports/report';

export const TEXT = 'Replaced three sockets in the kitchen.';

/** A final report with one item, made over HTTP. */
export async function writeReport(author, projectId, values = {}) {
  const owners = { projectId, authorId: author.userId };
  const head = { date: '2025-02-28', recordedAt: '2025-02-28T15:00:00.000Z', text: TEXT, hours: '2.5' };
  const id = await author.create(report, { ...owners, ...head, ...values });
  const item = { ...owners, reportId: id, sortKey: 'a0', description: 'Socket', quantity: '3', unit: 'H87' };
  const itemId = await author.create(reportItem, item);
  await author.run(finishReport, { id });
  return { id, itemId, item };
}

/** An entity's rows, oldest first, each with the `bytes` of its file if the server has them. */
export async function rowsWithFiles(address, person, entity, field, fetch = globalThis.fetch) {
  const rows = (await person.rows(entity)).sort((a, b) => (a.id < b.id ? -1 : 1));
  const files = rows.map((row) => ({ entity: entity.name, rowId: row.id, field, hash: row[field], variant: 'full' }));
  const download = async (path) => path && Buffer.from(await (await fetch(address + path)).arrayBuffer());
  const contents = await Promise.all((await person.call(linkMedia, { files })).paths.map(download));
  return rows.map((row, index) => ({ ...row, bytes: contents[index] }));
}

/** Of a WAV file in 16 bits. `peak` is from 0 to 1. */
export function listenTo(wav) {
  let peak = 0;
  for (let at = 44; at < wav.length; at += 2) peak = Math.max(peak, wav.readInt16LE(at) / 0x7fff);
  return { seconds: wav.readUInt32LE(40) / wav.readUInt32LE(28), peak };
}
