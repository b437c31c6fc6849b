import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { countAudioBytes } from '@/src/archive/mediaFiles';
import { AppText } from '@/src/components/AppText';
import { Banner } from '@/src/components/Banner';
import { Card } from '@/src/components/Card';
import { Icon } from '@/src/components/Icon';
import { IdeaCover } from '@/src/components/IdeaCover';
import { formatByteCount, formatCount } from '@/src/domain/text/quantities';
import { useRuntime } from '@/src/hooks/useRuntime';
import { listActiveIdeas, listStoredIdeas, type LibraryState } from '@/src/state/libraryStore';
import { RADII } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/useTheme';

import { BACKUP_ICON } from './BackupRow';

const COVER_SIZE = 72;
const COVER_BORDER_WIDTH = 3;
/** The newest idea is in front, and the next two fan out behind it. */
const COVER_POSITIONS = [
  { zIndex: 1 },
  { transform: [{ translateX: -50 }, { translateY: 4 }, { rotate: '-9deg' }, { scale: 0.84 }] },
  { transform: [{ translateX: 50 }, { translateY: 4 }, { rotate: '9deg' }, { scale: 0.84 }] },
];

function describeLibrary(library: LibraryState): { title: string; detail: string } {
  if (library.status !== 'complete') return { title: 'Your ideas', detail: 'Counting…' };
  const ideas = listStoredIdeas(library);
  if (ideas.length === 0) {
    return { title: 'No ideas on this phone', detail: 'Restore a backup to bring yours over.' };
  }
  const activeCount = listActiveIdeas(library).length;
  const details = [
    formatByteCount(ideas.reduce((sum, idea) => sum + countAudioBytes(idea), 0)),
    library.folders.length > 0 && formatCount(library.folders.length, 'folder'),
    ideas.length > activeCount && `${ideas.length - activeCount} recently deleted`,
  ];
  return {
    title: `${formatCount(activeCount, 'idea')} on this phone`,
    detail: details.filter(Boolean).join(' · '),
  };
}

/** What a backup would hold. */
export function LibraryOverview(): ReactNode {
  const styles = useStyles();
  const library = useStore(useRuntime().libraryStore);
  const { title, detail } = describeLibrary(library);
  const unreadableCount = Object.keys(library.unreadableIdeas).length;
  const newestIdeas = listActiveIdeas(library)
    .sort((first, second) => (first.id < second.id ? 1 : -1))
    .slice(0, COVER_POSITIONS.length);

  return (
    <>
      <Card style={styles.card}>
        <View aria-hidden style={[styles.covers, newestIdeas.length === 2 && styles.coverPair]}>
          {newestIdeas.length === 0 && <Icon icon={BACKUP_ICON} size={48} color="secondaryText" />}
          {newestIdeas.map((idea, index) => (
            <View key={idea.id} style={[styles.coverFrame, COVER_POSITIONS[index]]}>
              <IdeaCover idea={idea} barCount={11} style={styles.cover} />
            </View>
          ))}
        </View>
        <AppText variant="title" style={styles.text}>
          {title}
        </AppText>
        <AppText variant="secondary" color="secondaryText" style={styles.text}>
          {detail}
        </AppText>
      </Card>
      {unreadableCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(unreadableCount, 'idea')} can't be backed up`}
          message="Ideas that are damaged or need an app update stay on this phone only."
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 2, padding: 18 },
  covers: { alignItems: 'center', justifyContent: 'center', height: COVER_SIZE, marginBottom: 12 },
  // Centres two covers, of which the second is on the left.
  coverPair: { left: 22 },
  coverFrame: {
    position: 'absolute',
    padding: COVER_BORDER_WIDTH,
    borderRadius: RADII.card + COVER_BORDER_WIDTH,
    backgroundColor: colors.surface,
  },
  cover: { overflow: 'hidden', width: COVER_SIZE, height: COVER_SIZE, borderRadius: RADII.card },
  text: { textAlign: 'center' },
}));
