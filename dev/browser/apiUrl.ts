declare global {
  interface Window {
    /** Playwright sets it to the address of its temporary API. */
    previewApiUrl?: string;
  }
}

export function getPreviewApiUrl(): string | undefined {
  return window.previewApiUrl ?? process.env.EXPO_PUBLIC_API_URL;
}
