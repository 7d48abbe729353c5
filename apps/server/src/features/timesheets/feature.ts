import { linkTimesheets, listBalances } from '@trades/domain/timesheets/api';
import { isAdmin, refuse } from '@trades/kernel';
import type { Feature } from '../../platform/feature';
import { renderedLinks } from '../../platform/files/rendered';
import { paperLinks } from '../../platform/pdf/links';
import { sheetsPaper } from './paper';
import { readSheets, readWordedSheets, sheetsWish } from './read';
import { sheetsWorkbook } from './workbook';

export const timesheetsFeature: Feature = (services) => ({
  routes(http) {
    const { sync, secrets } = services;
    const linkTo = {
      pdf: paperLinks(http, services, {
        folder: 'timesheets',
        summary: 'Download timesheets as a PDF by a signed link',
        subject: sheetsWish,
        async paperOf(...wanted) {
          const sheets = await readWordedSheets(sync, ...wanted);
          return { fileName: sheets.fileName, paper: sheetsPaper(sheets) };
        },
      }),
      xlsx: renderedLinks(http, secrets, {
        folder: 'timesheet-workbooks',
        summary: 'Download timesheets as a spreadsheet by a signed link',
        subject: sheetsWish,
        type: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
        async render(...wanted) {
          const sheets = await readWordedSheets(sync, ...wanted);
          return { fileName: `${sheets.fileName}.xlsx`, bytes: await sheetsWorkbook(sheets) };
        },
      }),
    };

    http.serve(linkTimesheets, async ({ body: { format, ...wish }, caller }) => {
      const { companyId, userId, role } = caller;
      if (!isAdmin(caller) && wish.userId !== userId) refuse('access.denied');
      return linkTo[format](companyId, { ...wish, reader: { userId, role } });
    });

    http.serve(listBalances, async ({ body, caller }) => {
      const { sheets } = await readSheets(sync, caller.companyId, { ...body, userId: null }, new Date().toISOString());
      return { balances: sheets.map(({ person, sheet }) => ({ userId: person.id, minutes: sheet.minutes.balance })) };
    });
  },
});
