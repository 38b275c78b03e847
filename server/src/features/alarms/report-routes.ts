import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { requireRole } from '../ecosystems/access.js';
import { alarmReportSchema, exportQuerySchema, reportQuerySchema } from './report-schemas.js';
import { getAlarmReport, writeAlarmCsv } from './report-service.js';

export const alarmReportRoutes = [
  defineRoute({
    method: 'get',
    path: '/ecosystems/:id/alarm-report',
    operationId: 'getAlarmReport',
    summary: 'Summarize the alarms raised in the last days',
    access: requireRole('supervisor'),
    params: idParamsSchema,
    query: reportQuerySchema,
    response: alarmReportSchema,
    handle: ({ context, params, query }) => getAlarmReport(context.database, params.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/ecosystems/:id/alarm-report/csv',
    operationId: 'exportAlarms',
    summary: 'Export the alarms raised in the last days',
    access: requireRole('supervisor'),
    params: idParamsSchema,
    query: exportQuerySchema,
    fileContentType: 'text/csv',
    handle: ({ context, params, query, response }) =>
      writeAlarmCsv(context.database, params.id, query, response.attachment('alarms.csv')),
  }),
];
