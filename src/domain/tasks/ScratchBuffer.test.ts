import * as fc from 'fast-check';

import { ScratchBuffer } from './ScratchBuffer';

it('keeps the contents of each array until the reset', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(100)), (byteCounts) => {
      const scratch = new ScratchBuffer();

      const arrays = byteCounts.map((count, index) => scratch.allocateBytes(count).fill(index));

      expect(arrays).toEqual(byteCounts.map((count, index) => new Uint8Array(count).fill(index)));
    }),
  );
});

it('reuses its memory after a reset', () => {
  const scratch = new ScratchBuffer();
  scratch.allocateSamples(2).fill(0.5);

  scratch.reset();

  expect(scratch.allocateSamples(2)).toEqual(Float32Array.of(0.5, 0.5));
});
