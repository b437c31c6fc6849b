import { act, screen, waitFor } from 'expo-router/testing-library';

import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { createPackBytes } from '../utilities/archives';
import { stallEncoder } from '../utilities/exportJobs';
import { openExportScreen, pressExport } from '../utilities/exportScreen';
import { selectMenuItem } from '../utilities/feedInput';
import { createFreeTierServices } from '../utilities/freeTier';
import { queueToneFile } from '../utilities/pickedFiles';
import {
  advanceTime,
  advanceTimers,
  pressButton,
  pressControl,
  renderApp,
} from '../utilities/renderApp';
import { readStoredIdeas, storeIdea } from '../utilities/storedIdeas';

const buyPro = () => pressButton(/^Get Pro/);
const expireTrial = () => jest.setSystemTime(Date.now() + 8 * 86_400_000);
const countIdeas = (services: FakeServices) =>
  readStoredIdeas(services).filter((idea) => idea.deletedAt === null).length;
const listSharedNames = ({ shareSheet }: FakeServices) =>
  shareSheet.sharedFiles.map((file) => file.name);

async function launchInTrialWithThreeIdeas() {
  const services = createFakeServices();
  for (let index = 0; index < 3; index++) storeIdea(services);
  return renderApp(services);
}

describe('check 5: with an expired trial and 3 ideas', () => {
  it('+ opens the Paywall, which names the limit', async () => {
    await renderApp(await createFreeTierServices(3));
    await pressButton('New idea');
    expect(screen).toHavePathname('/paywall');
    expect(screen.getByText(/the free version holds 3 ideas/)).toBeOnTheScreen();
  });

  it('an old idea still opens and records', async () => {
    const services = await renderApp(await createFreeTierServices(3));
    await pressButton(/^Idea 2/);
    await pressButton('Record');
    await advanceTime(services, 3);
    await pressButton('Stop recording');
    expect(readStoredIdeas(services).flatMap((idea) => idea.takes)).toHaveLength(1);
  });
});

describe('+', () => {
  it('opens New Idea below the limit', async () => {
    await renderApp(await createFreeTierServices(2));
    await pressButton('New idea');
    expect(screen).toHavePathname('/new-idea');
  });

  it.each([
    [/^Get Pro/, '/new-idea'],
    ['Restore purchases', '/new-idea'],
    ['Close', '/'],
  ])('followed by %s on the Paywall leads to %s', async (buttonName, expectedPathname) => {
    const { billing } = await renderApp(await createFreeTierServices(3));
    billing.restorablePurchases = { proOwned: true };
    await pressButton('New idea');
    await pressButton(buttonName);
    expect(screen).toHavePathname(expectedPathname);
  });

  it('continues when a pending purchase is approved', async () => {
    const { billing } = await renderApp(await createFreeTierServices(3));
    billing.purchaseOutcome = 'pending';
    await pressButton('New idea');
    await buyPro();
    await act(() => billing.approvePendingPurchase());
    await advanceTimers();
    expect(screen).toHavePathname('/new-idea');
  });
});

describe.each([
  ['Record now', '/'],
  ['REC', '/new-idea'],
])('"%s" at the limit', (buttonName, url) => {
  it('does not record without a purchase', async () => {
    const { microphone } = await renderApp(await createFreeTierServices(3), url);
    await pressButton(buttonName);
    await pressButton('Close');
    expect(screen).toHavePathname(url);
    expect(microphone.isCapturing).toBe(false);
  });

  it('records a fourth idea after a purchase', async () => {
    const services = await renderApp(await createFreeTierServices(3), url);
    await pressButton(buttonName);
    await buyPro();
    await advanceTime(services, 3.5);
    await pressButton('Stop recording');
    expect(countIdeas(services)).toBe(4);
  });
});

async function importAudio(services: FakeServices) {
  queueToneFile(await renderApp(services), 'beat.wav', 0.5);
  await pressButton(/^Import/);
}

async function duplicateIdea(services: FakeServices) {
  await renderApp(services);
  await selectMenuItem('Idea 1', 'Duplicate');
}

async function restoreDeletedIdea(services: FakeServices) {
  storeIdea(services, { name: 'Old hook', deletedAt: new Date().toISOString() });
  await renderApp(services, '/recently-deleted');
  await pressButton('Restore Old hook');
}

async function openPackAtColdStart(services: FakeServices) {
  // jszip schedules its work on timers.
  jest.useRealTimers();
  const sender = createFakeServices();
  const packBytes = await createPackBytes(sender, storeIdea(sender));
  services.incomingFiles.sendFile('Song.sixteens', packBytes);
  await renderApp(services);
}

describe.each([
  ['importing audio', importAudio],
  ['duplicating', duplicateIdea],
  ['restoring a deleted idea', restoreDeletedIdea],
  ['opening a pack at a cold start', openPackAtColdStart],
])('%s at the limit', (_title, startAction) => {
  it.each([
    ['Close', 3],
    [/^Get Pro/, 4],
  ])('followed by %s on the Paywall leaves %d ideas', async (buttonName, expectedCount) => {
    const services = await createFreeTierServices(3);
    await startAction(services);
    await screen.findByText('Keep every idea');
    await pressButton(buttonName);
    await advanceTimers(500);
    await waitFor(() => expect(countIdeas(services)).toBe(expectedCount));
  });
});

describe('a trial that ends', () => {
  it('during a take lets it be saved as a fourth idea', async () => {
    const services = await launchInTrialWithThreeIdeas();
    await pressButton('Record now');
    await advanceTime(services, 1);
    expireTrial();
    await pressButton('Stop recording');
    expect(countIdeas(services)).toBe(4);
  });

  it('on New Idea shows the Paywall before recording', async () => {
    await launchInTrialWithThreeIdeas();
    await pressButton('New idea');
    expireTrial();
    await pressButton('REC');
    expect(screen).toHavePathname('/paywall');
  });

  it('during a mastered export lets it finish', async () => {
    const services = await openExportScreen();
    const resumeEncoder = stallEncoder(services);
    await pressControl('switch', /^Master/);
    await pressButton(/^Export /);
    expireTrial();
    resumeEncoder();
    await waitFor(() => expect(listSharedNames(services)).toEqual(['Night Drive 120bpm.m4a']));
  });

  it('after WAV was selected blocks the export', async () => {
    await openExportScreen();
    await pressControl('radio', /^WAV mix/);
    expireTrial();
    await pressButton('Export WAV mix');
    expect(screen.getByText(/WAV export is part of Pro/)).toBeOnTheScreen();
  });
});

it('check 8: a free user exports WAV after a purchase from the locked row', async () => {
  const services = await openExportScreen({}, await createFreeTierServices());
  await pressControl('radio', /^WAV mix.*, Pro$/);
  await buyPro();
  await pressExport();
  expect(listSharedNames(services)).toEqual(['Night Drive 120bpm.wav']);
});
