import { createHash } from 'node:crypto';
import { customer } from '@trades/domain/customers/customer';
import { confirmFile, UPLOAD_PATH } from '@trades/domain/media/api';
import { attachment } from '@trades/domain/media/attachment';
import { photo } from '@trades/domain/media/photo';
import { project } from '@trades/domain/projects/project';
import { task } from '@trades/domain/projects/task';

export const hashOf = (bytes) => createHash('sha256').update(bytes).digest('hex');

/** A project that `worker` has through a task. */
export async function siteFor(admin, worker) {
  const customerId = await admin.create(customer, { name: 'Hausverwaltung Seidl', country: 'DE' });
  const projectId = await admin.create(project, { customerId, title: 'Stairwell', status: 'active' });
  return { projectId, taskId: await admin.create(task, { projectId, title: 'Rewire', assigneeId: worker.userId }) };
}

async function createWithFile(entity, person, projectId, bytes, values) {
  const hash = hashOf(bytes);
  const rowId = await person.create(entity, { projectId, authorId: person.userId, file: hash, ...values });
  return { entity: entity.name, rowId, field: 'file', hash };
}

// These two make only the record, and give its file's name for `upload`.
export const createPhoto = (person, projectId, bytes) =>
  createWithFile(photo, person, projectId, bytes, { width: 800, height: 600, takenAt: new Date().toISOString() });

export const createAttachment = (person, projectId, bytes, name = 'Ground floor.pdf') =>
  createWithFile(attachment, person, projectId, bytes, {
    name,
    sizeBytes: bytes.length,
    addedAt: new Date().toISOString(),
  });

export const tus = (address, person, method, path, headers = {}, body = undefined) =>
  fetch(address + path, {
    method,
    body,
    headers: {
      authorization: `Bearer ${person.accessToken}`,
      'tus-resumable': '1.0.0',
      ...(body && { 'content-type': 'application/offset+octet-stream' }),
      ...headers,
    },
  });

export function beginUpload(address, person, file, sizeBytes, firstBytes = undefined) {
  const metadata = Object.entries(file).map(([key, value]) => `${key} ${btoa(value)}`);
  const headers = { 'upload-length': sizeBytes, 'upload-metadata': metadata.join() };
  return tus(address, person, 'POST', UPLOAD_PATH, headers, firstBytes);
}

/** Sends a record's file whole, and gives the server's confirmation. */
export async function upload(address, person, file, bytes) {
  await beginUpload(address, person, file, bytes.length, bytes);
  return person.call(confirmFile, file);
}

/** Starts and ends as a PDF does. */
export const pdfOf = (sizeBytes) => Buffer.from(`${'%PDF-1.4\n%'.padEnd(sizeBytes - 7, 'plan ')}\n%%EOF\n`);
