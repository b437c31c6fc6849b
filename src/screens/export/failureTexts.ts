import type { BannerProps } from '@/src/components/Banner';
import { formatByteCount } from '@/src/domain/text/quantities';
import type { ExportFailure } from '@/src/state/exportStore';
import { STORAGE_RESERVE_BYTES } from '@/src/storage/files';

export function describeExportFailure(failure: ExportFailure): BannerProps {
  switch (failure.reason) {
    case 'cancelled':
      return { tone: 'info', title: 'Export cancelled', message: 'Nothing was saved or shared.' };
    case 'backgrounded':
      return {
        tone: 'warning',
        title: 'The video was interrupted',
        message: 'Keep Sixteens open until it is finished.',
      };
    case 'storageFull': {
      const size = formatByteCount(failure.requiredBytes + STORAGE_RESERVE_BYTES);
      return {
        tone: 'error',
        title: 'Not enough storage',
        message: `This export needs at least ${size}. Free up space and try again.`,
      };
    }
    case 'tooLarge':
      return {
        tone: 'error',
        title: 'Too big for one file',
        message: 'Try a shorter idea, or one with fewer lanes and takes.',
      };
    case 'unexpected':
      return {
        tone: 'error',
        title: 'Export failed',
        message: "This phone couldn't finish the file. Your idea is safe.",
      };
  }
}
