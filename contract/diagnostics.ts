import { z } from 'zod';

const MAX_DEVICE_MODEL_LENGTH = 80;

const DIAGNOSTIC_EVENTS = [
  'appOpened',
  'screenCrashed',
  'storageReadFailed',
  'storageWriteFailed',
  'gameFinished',
  'replayFinished',
  'gameImported',
  'scoresheetScanned',
] as const;
export type DiagnosticEvent = (typeof DIAGNOSTIC_EVENTS)[number];

export const diagnosticsRequestSchema = z.strictObject({
  installId: z.guid(),
  event: z.enum(DIAGNOSTIC_EVENTS),
  deviceModel: z.string().max(MAX_DEVICE_MODEL_LENGTH).nullish(),
});
export type DiagnosticsRequest = z.infer<typeof diagnosticsRequestSchema>;
