import { delivery } from '@trades/domain/deliveries/delivery';
import { hashOf as hashOfContent } from '@trades/domain/invoicing/draft';
import { photo } from '@trades/domain/media/photo';
import { project } from '@trades/domain/projects/project';
import { task } from '@trades/domain/projects/task';
import { linkReportPdf } from '@trades/domain/reports/api';
import { readSources, versionsOf, workHashOf } from '@trades/domain/reports/content';
import { finishReport, reopenReport, submitReport } from '@trades/domain/reports/progress';
import { report, reportItem, reportRecording } from '@trades/domain/reports/report';
import { sendReport } from '@trades/domain/reports/send';
import { signReport } from '@trades/domain/reports/sign';
import { signature } from '@trades/domain/signatures/signature';
import { changeMember } from '@trades/domain/team/change-member';
import { sql } from 'drizzle-orm';
import { v7 } from 'uuid';
import { expect, test } from 'vitest';
import { openOffice, server, smtp } from '../../../../../tests/support/billing';
import { hashOf, upload } from '../../../../../tests/support/media';
import { readPdf } from '../../../../../tests/support/pdf';
import { picture } from '../../../../../tests/support/pictures';
import { TEXT, writeReport } from '../../../../../tests/support/reports';
import { addWorker } from '../../../../../tests/support/server-builders';

const JPEG = await picture(80, 60).jpeg().toBuffer();
const PNG = await picture(100, 50).png().toBuffer();

const refused = (attempt, reason) => expect(attempt).rejects.toMatchObject({ reason });
const remove = async (person, { name }, rowId) =>
  (await person.push([{ kind: 'delete', entity: name, rowId }])).results[0];

async function finalReport(changes) {
  const office = await openOffice(changes);
  const worker = await addWorker(server, office);
  const projectId = await office.create(project, { customerId: office.customerId, title: 'Kitchen', status: 'active' });
  const assign = ({ userId }) => office.create(task, { projectId, title: 'Rewire', assigneeId: userId });
  await assign(worker);
  const written = await writeReport(worker, projectId);
  const { id } = written;
  const versions = async () => versionsOf(await readSources(server.sync.read(office.companyId), id));
  const content = async () => (await versions())[0].content;
  const send = (entity, rowId, field, bytes) =>
    upload(server.address, worker, { entity: entity.name, rowId, field, hash: hashOf(bytes) }, bytes);
  const shot = {
    projectId,
    reportId: id,
    file: hashOf(JPEG),
    width: 80,
    height: 60,
    takenAt: new Date().toISOString(),
  };

  return {
    ...written,
    office,
    worker,
    projectId,
    assign,
    versions,
    content,
    addPhoto: (caption, author = worker) => author.create(photo, { ...shot, authorId: author.userId, caption }),
    uploadPhoto: (photoId) => send(photo, photoId, 'file', JPEG),
    uploadSignature: (signatureId) => send(signature, signatureId, 'image', PNG),
    async sign(shown, witness = worker, signerName = 'Anna Seidl') {
      const signatureId = v7();
      await witness.run(signReport, { id, signatureId, signerName, image: hashOf(PNG), shown });
      return signatureId;
    },
    async mail(seen) {
      await office.run(sendReport, {
        id: v7(),
        reportId: id,
        recipient: office.inbox,
        contentHash: workHashOf(seen ?? (await content())),
      });
      await server.jobsSettled();
    },
    async pdfFor(person) {
      const { path } = await person.call(linkReportPdf, { id });
      return readPdf(await (await fetch(server.address + path)).arrayBuffer());
    },
  };
}

test('a colleague on the project reads a report and changes nothing, and nobody else prints it', async () => {
  const { office, id, item, itemId, assign, addPhoto, content, sign, pdfFor } = await finalReport();
  const colleague = await addWorker(server, office);
  for (const stranger of [colleague, await openOffice()]) await refused(pdfFor(stranger), 'record.missing');

  await assign(colleague);
  expect((await pdfFor(colleague)).text).toContain(TEXT);
  await refused(colleague.patch(report, id, { text: 'Mine' }), 'access.denied');
  await refused(colleague.patch(reportItem, itemId, { description: 'Mine' }), 'access.denied');
  await refused(colleague.create(reportItem, { ...item, authorId: colleague.userId }), 'access.denied');
  await refused(colleague.run(reopenReport, { id }), 'access.denied');
  await refused(sign(await content(), colleague), 'access.denied');
  await addPhoto('Mine', colleague);
  expect(await office.rows(photo)).toMatchObject([{ reportId: null }]);
});

test('submitting needs a recording and finishing needs words, and a pending or failed report can be finished', async () => {
  const { office, worker, projectId } = await finalReport();
  const owners = { projectId, authorId: worker.userId };
  const id = await worker.create(report, { ...owners, date: '2025-03-03', recordedAt: new Date().toISOString() });
  const status = async () => (await office.rows(report)).find((row) => row.id === id).status;
  await refused(worker.run(submitReport, { id }), 'report.noRecording');
  await worker.create(reportRecording, { ...owners, reportId: id, audio: hashOf('sound'), durationMs: 4000 });
  await worker.run(submitReport, { id });
  expect(await status()).toBe('pending_ai');
  await refused(worker.run(finishReport, { id }), 'report.empty');

  await server.sync.write(office.companyId, ({ tx }) => tx.update(report, id, { status: 'ai_failed' }));
  await office.patch(report, id, { text: 'Typed by the office' });
  await office.run(finishReport, { id });
  await worker.run(submitReport, { id });
  expect(await status()).toBe('final');
});

test('a signed report, its items and its photos are frozen, while late files, photos and recordings still arrive', async () => {
  const { office, worker, id, item, itemId, projectId, ...site } = await finalReport();
  const photoId = await site.addPhoto('New socket');
  const signatureId = await site.sign(await site.content());

  await refused(office.patch(report, id, { hours: '9' }), 'report.signed');
  await refused(office.run(reopenReport, { id }), 'report.signed');
  await refused(office.create(reportItem, item), 'report.signed');
  await refused(office.patch(reportItem, itemId, { description: 'Gold' }), 'report.signed');
  await refused(office.patch(photo, photoId, { caption: 'Gold' }), 'report.signed');
  expect((await remove(office, reportItem, itemId)).refusal.reason).toBe('report.signed');
  expect((await remove(office, photo, photoId)).refusal.reason).toBe('report.signed');

  expect(await site.uploadPhoto(photoId)).toEqual({ state: 'stored' });
  expect(await site.uploadSignature(signatureId)).toEqual({ state: 'stored' });
  await worker.create(reportRecording, {
    projectId,
    authorId: worker.userId,
    reportId: id,
    audio: hashOf('late'),
    durationMs: 900,
  });
  const lateId = await site.addPhoto('Too late');
  expect(await office.rows(photo)).toContainEqual(expect.objectContaining({ id: lateId, projectId, reportId: null }));

  for (const statement of [
    `update reports set text = 'Gold' where id = '${id}'`,
    `update reports set signature_id = null where id = '${id}'`,
    `update report_items set deleted_at = now() where id = '${itemId}'`,
    `delete from report_items where id = '${itemId}'`,
    `insert into report_items select (jsonb_populate_record(i, '{"id": "${v7()}"}')).* from report_items i where id = '${itemId}'`,
    `update photos set report_id = null where id = '${photoId}'`,
    `update photos set report_id = '${id}' where id = '${lateId}'`,
    `update signatures set signer_name = 'Gold' where id = '${signatureId}'`,
    `delete from signatures where id = '${signatureId}'`,
    'truncate signatures cascade',
  ]) {
    await expect(server.db.execute(sql.raw(statement)), statement).rejects.toMatchObject({ cause: { code: '23001' } });
  }
  await office.patch(project, projectId, { title: 'Renamed' });
  expect(await site.versions()).toMatchObject([{ content: { projectTitle: 'Kitchen' } }]);
});

test('a late signature stands under what the customer saw, and the office’s changes are kept beside it', async () => {
  const { office, worker, id, itemId, ...site } = await finalReport();
  const photoId = await site.addPhoto('New socket');
  const shown = await site.content();
  await office.run(reopenReport, { id });
  await office.patch(report, id, { text: 'Rewired the whole house.', archived: true });
  await remove(office, reportItem, itemId);
  await remove(office, photo, photoId);
  await office.run(changeMember, { id: worker.userId, active: false });

  await site.uploadSignature(await site.sign(shown));
  expect(await site.uploadPhoto(photoId)).toEqual({ state: 'stored' });
  expect(await office.rows(report)).toMatchObject([{ status: 'final', archived: false }]);
  expect(await site.versions()).toMatchObject([
    { content: shown, signatures: [{ signerName: 'Anna Seidl', contentHash: hashOfContent(shown) }] },
    { content: { text: 'Rewired the whole house.', items: [] }, signatures: [] },
  ]);
  const { text } = await site.pdfFor(office);
  expect(text).toMatch(/Replaced three sockets.*Socket 3 Stk\..*New socket.*Anna Seidl/);
  expect(text).not.toMatch(/whole house|nicht hochgeladen/);
});

test('two devices that had different versions signed each keep their signature with their version', async () => {
  const { office, id, content, sign, versions, pdfFor } = await finalReport();
  const earlier = await content();
  await office.patch(report, id, { hours: '8' });
  await sign(await content(), office, 'Bernd Seidl');
  await sign(earlier);
  expect(await versions()).toMatchObject([
    { content: { hours: '8' }, signatures: [{ signerName: 'Bernd Seidl' }] },
    { content: { hours: '2.5' }, signatures: [{ signerName: 'Anna Seidl' }] },
  ]);
  expect((await pdfFor(office)).text.match(/\w+ Seidl/g)).toEqual(['Bernd Seidl']);
});

test('the mail waits for the photo and the signature, and then goes out once, in the customer’s language', async () => {
  const { office, ...site } = await finalReport({ customer: { language: 'en' } });
  const photoId = await site.addPhoto('New socket');
  const signatureId = await site.sign(await site.content());
  await site.mail();
  await site.mail();
  await site.uploadPhoto(photoId).then(server.jobsSettled);
  expect(await office.rows(delivery)).toMatchObject([{ state: 'queued', cause: 'delivery.awaitingFiles' }]);
  expect(smtp.sentTo(office.inbox)).toEqual([]);

  smtp.failNext(421);
  await site.uploadSignature(signatureId).then(server.jobsSettled);
  expect(await office.rows(delivery)).toMatchObject([{ state: 'retrying' }]);
  await server.retryJobs();
  expect(await office.rows(delivery)).toMatchObject([{ state: 'accepted', cause: null }]);
  const mails = smtp.sentTo(office.inbox);
  expect(mails).toMatchObject([
    {
      subject: expect.stringMatching(/^Work report of .*2025 from Malerbetrieb Brandt$/),
      attachments: [{ filename: 'Work report 2025-02-28.pdf' }],
    },
  ]);
  const pdf = mails[0].attachments[0].content;
  expect((await readPdf(pdf)).text).toMatch(/Hours worked: 2.5.*Socket 3 pcs.*New socket.*I confirm.*Anna Seidl/);
  expect(pdf.toString('latin1').match(/\/Subtype \/Image/g)).toHaveLength(2);
});

test('a report that was changed since the office saw it is not mailed, even if its mail was waiting', async () => {
  const { office, worker, id, ...site } = await finalReport();
  const seen = await site.content();
  const photoId = await site.addPhoto('New socket');
  await refused(site.mail(seen), 'report.changedMeanwhile');

  await site.mail();
  await worker.patch(report, id, { text: 'Typed with no signal' });
  await site.uploadPhoto(photoId).then(server.jobsSettled);
  expect(await office.rows(delivery)).toMatchObject([{ state: 'failed', cause: 'report.changedMeanwhile' }]);
  expect(smtp.sentTo(office.inbox)).toEqual([]);
});

test('a mail stops waiting for a photo that is deleted, and says that the report has changed', async () => {
  const { office, worker, ...site } = await finalReport();
  const photoId = await site.addPhoto('Never uploaded');
  await site.mail();
  await remove(worker, photo, photoId).then(server.jobsSettled);
  expect(await office.rows(delivery)).toMatchObject([{ state: 'failed', cause: 'report.changedMeanwhile' }]);
});
