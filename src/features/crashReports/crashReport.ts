import { Platform } from 'react-native';
import { parse as parseStack } from 'stacktrace-parser';
import type { ApiSchema } from '../../api/apiTypes';
import { APP_VERSION } from '../../utils/appVersion';

const MAX_FRAME_COUNT = 50;
const MAX_NAME_LENGTH = 100;

/** Leaves out the error's message, which can quote the user's text, and all directory names. */
export function createCrashReport(
  id: string,
  error: unknown,
): ApiSchema<'CrashReportCreate'> {
  const isError = error instanceof Error;
  return {
    id,
    errorType: isError ? error.name.slice(0, MAX_NAME_LENGTH) : typeof error,
    stackFrames: isError ? listStackFrames(error) : [],
    appVersion: APP_VERSION,
    platform: Platform.OS,
  };
}

function listStackFrames({
  stack = '',
  message,
}: Error): ApiSchema<'StackFrame'>[] {
  // A line of the message could otherwise be parsed as a frame.
  const frameText = stack.replace(message, '');
  // The parser does not know the prefix that Hermes gives bytecode locations.
  return parseStack(frameText.replaceAll('(address at ', '('))
    .slice(0, MAX_FRAME_COUNT)
    .map(({ methodName, file, lineNumber, column }) => ({
      functionName: methodName.slice(0, MAX_NAME_LENGTH),
      fileName: getBaseName(file ?? '').slice(0, MAX_NAME_LENGTH),
      line: lineNumber ?? 0,
      column: column ?? 0,
    }));
}

function getBaseName(fileUrl: string): string {
  return fileUrl.replace(/\?.*/, '').replace(/.*\//, '');
}
