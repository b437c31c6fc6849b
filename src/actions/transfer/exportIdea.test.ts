import { DEFAULT_EXPORT_OPTIONS } from '@/src/export/ExportRequest';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { listExportFiles, stallEncoder, TONE_CLIP } from '@/test/utilities/exportJobs';
import { createFreeTierServices } from '@/test/utilities/freeTier';
import { launchRuntime, launchWithOpenIdea } from '@/test/utilities/launchRuntime';

import { cancelExport, startExport } from './exportIdea';

async function launchExporter(initialServices = createFakeServices()) {
  const description = { lanes: [{ clips: [TONE_CLIP] }] };
  const { runtime, services, idea } = await launchWithOpenIdea(description, initialServices);
  async function exportAac(options = {}) {
    const input = { ...DEFAULT_EXPORT_OPTIONS, ...options, idea, captureStill: jest.fn() };
    void startExport(runtime, 'aac', input);
    await jest.advanceTimersByTimeAsync(1);
  }
  return { runtime, services, exportAac };
}

it('takes a job from queued through rendering to done', async () => {
  const { runtime, exportAac } = await launchExporter();
  const statuses = new Set();
  runtime.exportStore.subscribe(({ job }) => statuses.add(job.status));

  await exportAac();

  expect([...statuses]).toEqual(['queued', 'rendering', 'done']);
});

it('reports progress that rises to 1', async () => {
  const { runtime, exportAac } = await launchExporter();
  const values = [];
  runtime.exportStore.subscribe(({ progress }) => values.push(progress));

  await exportAac({ mastered: true });

  expect(values).toEqual([...values].sort((first, second) => first - second));
  expect(values.at(-1)).toBe(1);
});

it('ignores a second start while a job is running', async () => {
  const { services, exportAac } = await launchExporter();

  await Promise.all([exportAac(), exportAac()]);

  expect(services.shareSheet.sharedFiles).toHaveLength(1);
});

it('starts the next job once a cancelled job has released the encoder', async () => {
  const { runtime, services, exportAac } = await launchExporter();
  const resumeEncoder = stallEncoder(services);
  await exportAac();
  cancelExport(runtime);
  await exportAac();
  expect(runtime.exportStore.getState().job.status).toBe('queued');

  resumeEncoder();
  await jest.advanceTimersByTimeAsync(1);

  expect(runtime.exportStore.getState().job.status).toBe('done');
});

it('holds the wake lock only while a job renders', async () => {
  const { services, exportAac } = await launchExporter();
  const { acquire, release } = services.wakeLock;
  const resumeEncoder = stallEncoder(services);
  await exportAac();
  expect([acquire.mock.calls.length, release.mock.calls.length]).toEqual([1, 0]);

  resumeEncoder();
  await jest.advanceTimersByTimeAsync(1);

  expect(release).toHaveBeenCalledTimes(1);
});

it('fails with storageFull and no file when the disk fills during encoding', async () => {
  const { runtime, services, exportAac } = await launchExporter();
  const resumeEncoder = stallEncoder(services);
  await exportAac();

  services.fileSystem.setAvailableBytes(0);
  resumeEncoder();
  await jest.advanceTimersByTimeAsync(1);

  expect(runtime.exportStore.getState().failure.reason).toBe('storageFull');
  expect(listExportFiles(services)).toEqual([]);
});

it('starts no mastered job without Pro', async () => {
  const { runtime, exportAac } = await launchExporter(await createFreeTierServices());

  await exportAac({ mastered: true });

  expect(runtime.exportStore.getState().job).toBeNull();
});

it('keeps only the two latest exports', async () => {
  const { services, exportAac } = await launchExporter();

  for (let count = 0; count < 4; count++) await exportAac();

  expect(listExportFiles(services)).toHaveLength(2);
});

it('removes every export at the next launch', async () => {
  const { services, exportAac } = await launchExporter();
  await exportAac();

  await launchRuntime(createFakeServices(services));

  expect(listExportFiles(services)).toEqual([]);
});
