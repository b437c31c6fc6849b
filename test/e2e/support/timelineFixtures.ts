import { test as previewTest } from './fixtures';
import { TimelinePage } from './TimelinePage';

export const test = previewTest.extend<{ timeline: TimelinePage }>({
  timeline: ({ page, devToolsSession }, provide) =>
    provide(new TimelinePage(page, devToolsSession)),
});
