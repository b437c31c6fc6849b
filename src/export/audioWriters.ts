import { createStepControl, type TaskControl } from '@/src/domain/tasks/blockTask';
import { joinUri } from '@/src/services/FileSystem';
import type { AudioStorageServices } from '@/src/storage/AudioFileWriter';
import { checkFreeSpace } from '@/src/storage/writeAllOrNone';

import { AAC_CEILING_DBTP, exportMix } from './audio/exportMix';
import { createStemsIdea, estimateStemsBytes, exportStems } from './audio/exportStems';
import { encodeMedia, type EncoderServices } from './encodeMedia';
import type { ExportRequest } from './ExportRequest';
import { checkZipLimits, writeZip } from './zip/writeZip';

const RENDER_STEP_END = 0.5;

/** Renders the mix as the input of the AAC encoder, and returns its URI. */
export async function writeEncoderInput(
  services: AudioStorageServices,
  request: ExportRequest,
  control: TaskControl,
): Promise<string> {
  const outputUri = joinUri(request.workDirectory, 'mix.wav');
  await exportMix(services, { ...request, outputUri, ceilingDbtp: AAC_CEILING_DBTP }, control);
  return outputUri;
}

export async function writeAacMix(
  services: EncoderServices,
  request: ExportRequest,
  control: TaskControl,
): Promise<void> {
  const renderControl = createStepControl(control, 0, RENDER_STEP_END);
  const encodeControl = createStepControl(control, RENDER_STEP_END, 1);
  const mixUri = await writeEncoderInput(services, request, renderControl);
  await encodeMedia(services, { mixUri, outputUri: request.outputUri }, encodeControl);
}

export async function writeStemsZip(
  services: AudioStorageServices,
  request: ExportRequest,
  control: TaskControl,
): Promise<void> {
  // Rendering can take minutes, so the limits of the zip are checked before it.
  const stemsBytes = estimateStemsBytes(request.idea);
  checkZipLimits(stemsBytes, createStemsIdea(request.idea).lanes.length);
  checkFreeSpace(services.fileSystem, 2 * stemsBytes);

  const renderControl = createStepControl(control, 0, RENDER_STEP_END);
  const zipControl = createStepControl(control, RENDER_STEP_END, 1);
  const stemsRequest = { ...request, outputDirectory: request.workDirectory };
  const stems = await exportStems(services, stemsRequest, renderControl);
  const entries = stems.map(({ fileName, uri }) => ({ name: fileName, uri }));
  await writeZip(services.fileSystem, request.outputUri, entries, zipControl);
}
