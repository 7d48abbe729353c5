import { customer } from '@trades/domain/customers/customer';
import { type Measurement, measurementRow } from '@trades/domain/measurements/measurement';
import { type Sheet, sheetOf } from '@trades/domain/measurements/sheet';
import { type Wording, wordingOf } from '@trades/domain/measurements/wording';
import { project } from '@trades/domain/projects/project';
import { useMemo } from 'react';
import { useRow, useRows } from '../../platform/database/hooks';
import { useFormat, useLanguage } from '../../platform/language';
import { useCompany } from '../../platform/session/device-context';

/** Absent until all that it is worked out from has been read. */
export function useSheet(measurement: Measurement): Sheet | undefined {
  const company = useCompany();
  const rows = useRows(measurementRow, { where: { measurementId: measurement.id } });
  const site = useRow(project, measurement.projectId);
  const client = useRow(customer, site?.customerId);
  return useMemo(
    () =>
      rows && site && client ? sheetOf({ measurement, rows, project: site, customer: client, company }) : undefined,
    [measurement, rows, site, client, company],
  );
}

export const useWording = (vobRule: boolean): Wording => wordingOf(vobRule, useLanguage().language, useFormat());
