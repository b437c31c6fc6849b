import { joinUri, type FileSystem } from '@/src/services/FileSystem';
import type { DrawList, VideoTrackSettings } from '@/src/services/MediaEncoder';
import { readBytes } from '@/src/storage/files';

/** Executes draw lists. It holds only the images of the latest frame. */
export class CanvasRasterizer {
  readonly canvas: OffscreenCanvas;
  private images = new Map<string, ImageBitmap>();

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly settings: VideoTrackSettings,
  ) {
    this.canvas = new OffscreenCanvas(settings.width, settings.height);
  }

  async drawFrame(operations: DrawList): Promise<void> {
    const context = this.canvas.getContext('2d', { alpha: false, willReadFrequently: true })!;
    const usedImages = new Map<string, ImageBitmap>();
    context.fillStyle = 'white';
    for (const operation of operations) {
      const { x, y, width, height } = operation;
      context.globalAlpha = operation.opacity;
      if (operation.kind === 'image') {
        const { imageName } = operation;
        const image = this.images.get(imageName) ?? (await this.loadImage(imageName));
        usedImages.set(imageName, image);
        context.drawImage(image, x, y, width, height);
      } else {
        context.beginPath();
        context.roundRect(x, y, width, height, operation.cornerRadius);
        context.fill();
      }
    }
    this.images = usedImages;
  }

  private loadImage(imageName: string): Promise<ImageBitmap> {
    const bytes = readBytes(this.fileSystem, joinUri(this.settings.imageDirectory, imageName));
    return createImageBitmap(new Blob([bytes as BlobPart]));
  }
}
