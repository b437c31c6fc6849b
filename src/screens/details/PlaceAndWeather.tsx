import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Idea } from '@/common/ideaSchema';
import { removePlaceAndWeather } from '@/src/actions/library/ideaDetails';
import { ConfirmDialog } from '@/src/components/ConfirmDialog';
import type { IconSource } from '@/src/components/Icon';
import { ICONS } from '@/src/components/icons';
import { LIBRARY_ICONS } from '@/src/components/library/libraryIcons';
import { RoundButton } from '@/src/components/RoundButton';
import { Row } from '@/src/components/Row';
import { RowGroup } from '@/src/components/RowGroup';
import { useRuntime } from '@/src/hooks/useRuntime';

const WEATHER_ICONS = new Map<string, IconSource>([
  ['clear', { ios: 'sun.max', android: 'sunny' }],
  ['partly cloudy', { ios: 'cloud.sun', android: 'partly_cloudy_day' }],
  ['fog', { ios: 'cloud.fog', android: 'foggy' }],
  ['drizzle', { ios: 'cloud.drizzle', android: 'rainy' }],
  ['rain', { ios: 'cloud.rain', android: 'rainy' }],
  ['snow', { ios: 'cloud.snow', android: 'weather_snowy' }],
  ['thunderstorm', { ios: 'cloud.bolt.rain', android: 'thunderstorm' }],
]);
const CLOUD_ICON: IconSource = { ios: 'cloud', android: 'cloud' };

/** The coordinates stand in for a name that could not be looked up without a connection. */
function describePlace({ placeName, lat, lon }: Idea): string | null {
  if (placeName !== null || lat === null || lon === null) return placeName;
  return `Near ${lat.toFixed(2)}°, ${lon.toFixed(2)}°`;
}

type Props = { idea: Idea };

/** Renders nothing for an idea with neither. */
export function PlaceAndWeather({ idea }: Props): ReactNode {
  const runtime = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  const placeText = describePlace(idea);
  const { weather } = idea;
  if (placeText === null && weather === null) return null;

  const removeButton = (
    <RoundButton
      accessibilityLabel="Remove place and weather"
      icon={ICONS.close}
      iconSize={18}
      variant="plain"
      color="secondaryText"
      onPress={() => setIsConfirming(true)}
      style={styles.removeButton}
    />
  );

  return (
    <View>
      <RowGroup title="Where it happened">
        {placeText !== null && (
          <Row title={placeText} icon={LIBRARY_ICONS.place} accessory={removeButton} />
        )}
        {weather && (
          <Row
            title={`${Math.round(weather.tempC)} °C, ${weather.condition}`}
            icon={WEATHER_ICONS.get(weather.condition) ?? CLOUD_ICON}
          />
        )}
      </RowGroup>
      {isConfirming && (
        <ConfirmDialog
          title="Remove place and weather?"
          message="They can't be added to this idea again."
          confirmLabel="Remove"
          isDestructive
          onConfirm={() => removePlaceAndWeather(runtime, idea.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ removeButton: { marginVertical: -4, marginRight: -13 } });
