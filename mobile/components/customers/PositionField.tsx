import { isPoorAccuracy } from '@sales-crm/core/location/rules';
import type { Point } from '@sales-crm/core/location/schema';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { currentPosition } from '../../device/position';
import { t } from '../../i18n/i18n';
import { reasonOf } from '../../store/toasts';
import { Button, IconButton } from '../common/Button';
import { FieldFrame, pillClass } from '../common/fields/FieldFrame';
import { Text } from '../common/Text';
import { formatCoordinates, pointOf } from '../location/coordinates';

/** Holds a form's `lat` and `lng`. */
export function PositionField() {
  const { field: lat } = useController({ name: 'lat' });
  const { field: lng } = useController({ name: 'lng' });
  const [note, setNote] = useState<{ hint?: string; error?: string }>({});
  const label = t('customers.fields.position');
  const shown = formatCoordinates(pointOf({ lat: lat.value as number | null, lng: lng.value as number | null }));
  function set(point: Point | null, hint?: string) {
    lat.onChange(point?.lat ?? null);
    lng.onChange(point?.lng ?? null);
    setNote({ hint });
  }
  async function locate() {
    setNote({ hint: t('customers.locating') });
    try {
      const here = await currentPosition();
      set(here, isPoorAccuracy(here.accuracyM) ? t('customers.poorPosition') : undefined);
    } catch (error) {
      setNote({ error: reasonOf(error) });
    }
  }
  return (
    <FieldFrame label={label} hint={note.hint ?? t('customers.positionHint')} error={note.error}>
      {shown && (
        <View className={`flex-row items-center pl-4 ${pillClass()}`}>
          <Text className="flex-1">{shown}</Text>
          <IconButton label={t('common.clear', { label })} icon="x" kind="bare" onPress={() => set(null)} />
        </View>
      )}
      <Button label={t('customers.usePosition')} icon="crosshair" kind="outline" onPress={locate} />
    </FieldFrame>
  );
}
