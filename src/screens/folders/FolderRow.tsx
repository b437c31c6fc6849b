import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { removeFolder, setFolderName } from '@/src/actions/library/folders';
import { ActionMenu } from '@/src/components/ActionMenu';
import { ConfirmDialog } from '@/src/components/ConfirmDialog';
import { ICONS } from '@/src/components/icons';
import { FolderNameDialog } from '@/src/components/library/FolderNameDialog';
import { LIBRARY_ICONS } from '@/src/components/library/libraryIcons';
import { RoundButton } from '@/src/components/RoundButton';
import { Row } from '@/src/components/Row';
import type { FolderSummary } from '@/src/domain/library/folders';
import { useRuntime } from '@/src/hooks/useRuntime';

type Props = { folder: FolderSummary; onOpen: () => void };

export function FolderRow({ folder, onOpen }: Props): ReactNode {
  const runtime = useRuntime();
  const [overlay, setOverlay] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const menuItems = [
    { title: 'Rename', icon: ICONS.rename, onPress: () => setOverlay('rename') },
    {
      title: 'Delete Folder',
      icon: ICONS.delete,
      isDestructive: true,
      onPress: () => setOverlay('delete'),
    },
  ];

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Row
          title={folder.name}
          icon={LIBRARY_ICONS.folder}
          value={String(folder.ideaCount)}
          onPress={onOpen}
        />
      </View>
      <RoundButton
        accessibilityLabel={`Options for ${folder.name}`}
        icon={ICONS.more}
        iconSize={22}
        variant="plain"
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && (
        <ActionMenu title={folder.name} items={menuItems} onClose={closeOverlay} />
      )}
      {overlay === 'rename' && (
        <FolderNameDialog
          folder={folder}
          onSubmit={(name) => setFolderName(runtime, folder.id, name)}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'delete' && (
        <ConfirmDialog
          title={`Delete “${folder.name}”?`}
          message="Only the folder is deleted. Its ideas stay in All Ideas."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => removeFolder(runtime, folder.id)}
          onClose={closeOverlay}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', paddingRight: 2 },
  // Aligns the count with those of the rows that end in a chevron.
  row: { flex: 1, marginRight: -16 },
});
