import * as fc from 'fast-check';

import { searchMasteringSettings } from './masteringGain';

it('reaches -14 LUFS where limiting leaves the loudness flat over a range of gains', async () => {
  const deficits = fc.double({ min: 0.2, max: 5, noNaN: true });
  const slopes = fc.double({ min: 0.3, max: 1, noNaN: true });

  await fc.assert(
    fc.asyncProperty(deficits, fc.nat(10), slopes, async (deficitLu, flatRangeDb, slope) => {
      const mixLufs = -14 - deficitLu;
      let outputLufs = mixLufs;

      await searchMasteringSettings(mixLufs, async ({ gainDb }) => {
        outputLufs = mixLufs + slope * Math.max(0, gainDb - flatRangeDb);
        return outputLufs;
      });

      expect(Math.abs(outputLufs + 14)).toBeLessThanOrEqual(0.1);
    }),
  );
});
