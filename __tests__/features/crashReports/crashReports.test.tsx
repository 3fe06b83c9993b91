import { act, screen, userEvent } from '@testing-library/react-native';
import { createCrashReport } from '../../../src/features/crashReports/crashReport';
import { crashReportCollection } from '../../../src/features/crashReports/schemas';
import { readRecords } from '../../../test/records';
import { advanceTime, renderTool, restartApp } from '../../../test/renderApp';

async function toggleCrashReporting() {
  await userEvent.press(
    screen.getByRole('switch', { name: 'Crash reporting' }),
  );
  await advanceTime(0);
}

async function crashWhileOffline() {
  const { services } = await renderTool('Settings');
  services.api.setSuccess('createCrashReport');
  await toggleCrashReporting();
  await act(async () => services.connectivity.setOnline(false));
  await services.uncaughtErrors.emitError(new TypeError('Pay rent'));
  return services;
}

test('stores no report by default', async () => {
  const { services } = await renderTool('Settings');

  await services.uncaughtErrors.emitError(new TypeError('Pay rent'));

  expect(await readRecords(services, crashReportCollection)).toEqual([]);
});

test('sends a report that was queued offline once, after a restart and a reconnect', async () => {
  const services = await crashWhileOffline();
  await restartApp(services);

  await act(async () => services.connectivity.setOnline(true));
  await restartApp(services);

  const requests = services.api.getRequests('createCrashReport');
  expect(requests.map(request => request.body.errorType)).toEqual([
    'TypeError',
  ]);
});

test('deletes the queue when reporting is turned off', async () => {
  const services = await crashWhileOffline();

  await toggleCrashReporting();

  expect(await readRecords(services, crashReportCollection)).toEqual([]);
});

test('reports frames without the message or any directory', () => {
  const error = new RangeError('Invalid title\n    at market (rice.txt:3:1)');
  error.stack = `RangeError: ${error.message}\n    at saveTodo (address at /data/A1B2/main.jsbundle:1:4021)`;

  expect(createCrashReport('id', error).stackFrames).toEqual([
    {
      functionName: 'saveTodo',
      fileName: 'main.jsbundle',
      line: 1,
      column: 4021,
    },
  ]);
});
