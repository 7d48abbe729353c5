import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { acceptanceRequest } from '@trades/domain/acceptance/request';
import { signQuote } from '@trades/domain/acceptance/sign';
import { DAY_MS } from '@trades/domain/calendar/dates';
import { saveSmtp } from '@trades/domain/company/api';
import { customer } from '@trades/domain/customers/customer';
import { workHashOf } from '@trades/domain/reports/content';
import { report } from '@trades/domain/reports/report';
import { sendReport } from '@trades/domain/reports/send';
import { signReport } from '@trades/domain/reports/sign';
import { askForSignature, quoteFor } from '../../../../../tests/support/acceptance';
import { HOUSE_OWNER } from '../../../../../tests/support/drafts';
import { hashOf } from '../../../../../tests/support/media';
import { newFirm, openApp } from '../../../../../tests/support/phone';
import { writeReport } from '../../../../../tests/support/reports';

const BY_HAND = /You can open the PDF and send it by hand/;
const email = 'anna@huber.example';
const signing = () => ({ signatureId: randomUUID(), signerName: 'Anna Huber', image: hashOf('on a lost phone') });

afterEach(() => jest.restoreAllMocks());

test('a report and a confirmation that have waited a day for a file show on Today, for a month', async () => {
  const { admin, worker, url } = await newFirm();
  // No mail gets as far as this server.
  const { hostname: host, port } = new URL(url);
  await admin.call(saveSmtp, { host, port: Number(port), security: 'none', username: '', fromAddress: email });
  const { projectId, quoteId } = await quoteFor(admin, worker, await admin.create(customer, { ...HOUSE_OWNER, email }));
  await askForSignature(admin, quoteId);
  const [{ id, offer }] = await admin.rows(acceptanceRequest);
  await worker.run(signQuote, { ...signing(), id, projectId, quoteId, shown: { offer, wantsEarlyStart: false } });

  const { id: reportId } = await writeReport(worker, projectId);
  const names = { customerName: '', projectTitle: '', siteAddress: '', authorName: '' };
  const shown = { ...(await admin.rows(report))[0], ...names, items: [], photos: [] };
  await worker.run(signReport, { ...signing(), id: reportId, shown });
  await admin.run(sendReport, { id: randomUUID(), reportId, recipient: email, contentHash: workHashOf(shown) });

  let days = 0.9;
  const { now } = Date;
  jest.spyOn(Date, 'now').mockImplementation(() => now() + Math.round(days * DAY_MS));
  await openApp(admin);
  await screen.findByText(/was signed/);
  expect(screen.queryByText(BY_HAND)).toBeNull();

  days = 1.1;
  await screen.findByText(/^Mail with the report of .* waits for a photo or signature$/);
  await screen.findByText(`Mail confirming ${offer.number} waits for the signature’s image`);
  expect(screen.getAllByText(BY_HAND)).toHaveLength(2);

  days = 30.1;
  await waitFor(() => expect(screen.queryAllByText(BY_HAND).length).toBe(0));
});
