import { createStepControl, type TaskControl } from '@/src/domain/tasks/blockTask';
import { throwIfAborted } from '@/src/domain/tasks/throwIfAborted';
import { toFrames } from '@/src/domain/units';
import { writeEncoderInput } from '@/src/export/audioWriters';
import { encodeMedia, type EncodeRequest, type EncoderServices } from '@/src/export/encodeMedia';
import type { ExportRequest } from '@/src/export/ExportRequest';
import { joinUri } from '@/src/services/FileSystem';

import { buildDrawList } from './buildDrawList';
import { loadMixLevels } from './mixLevels';
import { VIDEO_FRAME_RATE, VIDEO_SHAPES, type VideoShape } from './videoLayouts';
import { createVideoScene, getExportableLoop, listStills, type Still } from './videoScene';

const RENDER_STEP_END = 0.08;
const CAPTURE_STEP_END = 0.16;

async function captureStills(
  { captureStill, workDirectory }: ExportRequest,
  stills: Still[],
  { signal, onProgress }: TaskControl,
): Promise<void> {
  for (const [index, still] of stills.entries()) {
    throwIfAborted(signal);
    await captureStill(still, joinUri(workDirectory, still.imageName));
    onProgress?.((index + 1) / stills.length);
  }
}

/** The loop region is cut from the whole mix, so it has that mix's reverb tails and mastering. */
export async function writeVideo(
  services: EncoderServices,
  request: ExportRequest,
  shape: VideoShape,
  control: TaskControl,
): Promise<void> {
  const { idea, video, watermark, outputUri, workDirectory } = request;
  const renderControl = createStepControl(control, 0, RENDER_STEP_END);
  const mixUri = await writeEncoderInput(services, request, renderControl);

  const levels = loadMixLevels(services, request);
  const scene = createVideoScene(idea, levels, { ...video, shape, watermark });
  const captureControl = createStepControl(control, RENDER_STEP_END, CAPTURE_STEP_END);
  await captureStills(request, listStills(scene), captureControl);

  const loop = video.isLoopOnly ? getExportableLoop(idea) : undefined;
  const encodeRequest: EncodeRequest = {
    mixUri,
    outputUri,
    range: loop && { startFrame: toFrames(loop.startSec), endFrame: toFrames(loop.endSec) },
    video: {
      settings: {
        ...VIDEO_SHAPES[shape],
        frameRate: VIDEO_FRAME_RATE,
        imageDirectory: workDirectory,
      },
      buildFrame: (frameIndex) => buildDrawList(scene, frameIndex),
    },
  };
  await encodeMedia(services, encodeRequest, createStepControl(control, CAPTURE_STEP_END, 1));
}
