import { getDocumentAsync } from 'expo-document-picker';

import { createDeviceFilePicker } from './filePicker';

jest.mock('expo-document-picker');

it("returns the copy's URI with the original name", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///cache/1f3a.mp3', name: 'Night drive.mp3', lastModified: 0 }],
  });

  expect(await createDeviceFilePicker().pickFile()).toEqual({
    uri: 'file:///cache/1f3a.mp3',
    name: 'Night drive.mp3',
  });
});

it('returns null when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await createDeviceFilePicker().pickFile()).toBeNull();
});
