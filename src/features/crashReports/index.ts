export { queueCrashReport } from './crashReportQueue';
