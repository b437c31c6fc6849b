import { useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { Idea } from '@/common/ideaSchema';
import { openAppSettings } from '@/src/actions/audio/deviceStatus';
import { chooseCoverPhoto, removeCoverPhoto } from '@/src/actions/library/coverPhoto';
import { ActionMenu, type ActionMenuItem } from '@/src/components/ActionMenu';
import { AppPressable } from '@/src/components/AppPressable';
import { Banner } from '@/src/components/Banner';
import { Icon } from '@/src/components/Icon';
import { ICONS } from '@/src/components/icons';
import { IdeaCover } from '@/src/components/IdeaCover';
import { LIBRARY_ICONS } from '@/src/components/library/libraryIcons';
import { useExclusiveAction } from '@/src/hooks/useExclusiveAction';
import { useIsShortWindow } from '@/src/hooks/useIsShortWindow';
import { useRuntime } from '@/src/hooks/useRuntime';
import type { PhotoSource } from '@/src/services/Photos';
import { SHADOWS, SIZES } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/useTheme';

type Props = { idea: Idea };

export function CoverEditor({ idea }: Props): ReactNode {
  const styles = useStyles();
  const runtime = useRuntime();
  const runAction = useExclusiveAction();
  const coverSize = useIsShortWindow() ? 132 : 184;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [status, setStatus] = useState<'idle' | 'busy' | 'cameraDenied'>('idle');

  async function choosePhoto(source: PhotoSource): Promise<void> {
    if (source === 'camera' && !(await runtime.services.photos.requestCameraPermission())) {
      setStatus('cameraDenied');
      return;
    }
    setStatus('busy');
    await chooseCoverPhoto(runtime, idea.id, source);
    setStatus('idle');
  }

  const menuItems: ActionMenuItem[] = [
    {
      title: 'Choose Photo',
      icon: { ios: 'photo.on.rectangle', android: 'photo_library' },
      onPress: () => runAction(() => choosePhoto('library')),
    },
    {
      title: 'Take Photo',
      icon: LIBRARY_ICONS.camera,
      onPress: () => runAction(() => choosePhoto('camera')),
    },
  ];
  if (idea.coverUri !== null) {
    menuItems.push({
      title: 'Remove Photo',
      icon: ICONS.delete,
      isDestructive: true,
      onPress: () => runAction(() => removeCoverPhoto(runtime, idea.id)),
    });
  }

  return (
    <View>
      {status === 'cameraDenied' && (
        <Banner
          tone="warning"
          icon={LIBRARY_ICONS.camera}
          title="Camera is off"
          message="Allow it in Settings to take a photo."
          action={{
            label: 'Settings',
            accessibilityLabel: 'Open Settings',
            onPress: () => openAppSettings(runtime),
          }}
          style={styles.banner}
        />
      )}
      <AppPressable
        accessibilityLabel="Change cover"
        onPress={() => setIsMenuOpen(true)}
        style={styles.button}
      >
        <IdeaCover idea={idea} barCount={30} style={{ width: coverSize, height: coverSize }} />
        <View style={styles.badge}>
          {status === 'busy' ? (
            <ActivityIndicator accessibilityLabel="Saving photo" />
          ) : (
            <Icon icon={LIBRARY_ICONS.camera} size={22} color="accent" />
          )}
        </View>
      </AppPressable>
      {isMenuOpen && (
        <ActionMenu title="Cover" items={menuItems} onClose={() => setIsMenuOpen(false)} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: { marginBottom: 16 },
  button: { alignSelf: 'center', paddingHorizontal: 10, paddingBottom: 10 },
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: SIZES.touchTarget / 2,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.control,
  },
}));
