import { ImageManipulator } from 'expo-image-manipulator';

import { createDevicePhotos } from './photos';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

async function convertPhoto(width: number, height: number) {
  const image = { width, height, saveAsync: async () => ({ uri: '' }), release() {} };
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => image,
    release() {},
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  await createDevicePhotos().createSquareJpeg('file:///cache/photo.heic', 1080);
  return context;
}

it('crops the central square', async () => {
  const { crop } = await convertPhoto(4032, 3024);
  expect(crop).toHaveBeenCalledWith({ originX: 504, originY: 0, width: 3024, height: 3024 });
});

it.each([
  [3024, 4032, 1080],
  [640, 480, 480],
])('scales %d × %d pixels to a side of %d', async (width, height, expectedSidePx) => {
  const { resize } = await convertPhoto(width, height);
  expect(resize).toHaveBeenCalledWith({ width: expectedSidePx, height: expectedSidePx });
});
