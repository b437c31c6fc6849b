import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RHYME_DATA_CREDITS } from '@/common/rhymes/credits';
import { AppText } from '@/src/components/AppText';
import { BackButton } from '@/src/components/BackButton';
import { Row } from '@/src/components/Row';
import { Screen } from '@/src/components/Screen';
import { ScreenHeader } from '@/src/components/ScreenHeader';
import { Sheet } from '@/src/components/Sheet';
import { SCREEN_MARGIN } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/useTheme';

import licences from './generated/licences.json';
import type { Licence } from './Licence';

const ENTRIES: Licence[] = [
  ...licences.audioLibraries,
  ...RHYME_DATA_CREDITS,
  ...licences.packages,
];

/** Licence files are wrapped at a width that a phone does not have. */
function listParagraphs({ notice = '', url = '', licenceText = '' }: Licence): string[] {
  return [notice, url, ...licenceText.split(/\n\s*\n/)]
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

function Separator(): ReactNode {
  return <View style={useStyles().separator} />;
}

export function LicencesScreen(): ReactNode {
  const styles = useStyles();
  const [openEntry, setOpenEntry] = useState<Licence | null>(null);
  return (
    <Screen>
      <ScreenHeader title="Licences" leading={<BackButton style={styles.backButton} />} />
      <FlashList
        data={ENTRIES}
        keyExtractor={(entry) => entry.name}
        renderItem={({ item }) => (
          <Row
            title={item.name}
            subtitle={item.licence}
            hasChevron
            onPress={() => setOpenEntry(item)}
          />
        )}
        ItemSeparatorComponent={Separator}
        ListHeaderComponent={
          <AppText variant="secondary" color="secondaryText" style={styles.introduction}>
            Sixteens is built with this open software and data. Thanks to everyone who made it.
          </AppText>
        }
      />
      {openEntry && (
        <Sheet
          title={openEntry.name}
          subtitle={openEntry.licence}
          contentStyle={styles.text}
          onClose={() => setOpenEntry(null)}
        >
          {listParagraphs(openEntry).map((paragraph, index) => (
            <AppText key={index} variant="caption" selectable>
              {paragraph}
            </AppText>
          ))}
        </Sheet>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backButton: { marginLeft: 6 },
  introduction: { marginHorizontal: SCREEN_MARGIN, marginVertical: 10 },
  separator: {
    height: StyleSheet.hairlineWidth,
    marginLeft: SCREEN_MARGIN,
    backgroundColor: colors.separator,
  },
  text: { gap: 12 },
}));
