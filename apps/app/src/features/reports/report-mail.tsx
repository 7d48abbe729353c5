import { delivery } from '@trades/domain/deliveries/delivery';
import { type Content, type Sources, workHashOf } from '@trades/domain/reports/content';
import { sendReport } from '@trades/domain/reports/send';
import { useRows } from '../../platform/database/hooks';
import { useDevice } from '../../platform/session/device-context';
import { Deliveries } from '../deliveries/deliveries';

export function ReportMail({ sources, content }: { sources: Sources; content: Content }) {
  const device = useDevice();
  const reportId = sources.report.id;
  const deliveries = useRows(delivery, { where: { reportId }, orderBy: { requestedAt: 'desc' } });
  const send = (recipient: string) =>
    device.run(sendReport, { id: device.newId(), reportId, recipient, contentHash: workHashOf(content) });
  return deliveries && <Deliveries deliveries={deliveries} customerEmail={sources.customer.email} onSend={send} />;
}
