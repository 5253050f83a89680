import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from './types';

function AndroidPickerDialog({ mode, value, onChange, onClose }: DateTimePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: true,
      onValueChange: (_event, pickedValue) => {
        onChange(pickedValue);
        onClose();
      },
      onDismiss: onClose,
    })
  );
  useEffect(() => openDialog(), [mode]);
  return null;
}

function IosInlinePicker({ mode, value, onChange }: DateTimePickerProps) {
  return (
    <NativeDateTimePicker
      mode={mode}
      value={value}
      display="spinner"
      themeVariant="dark"
      onValueChange={(_event, pickedValue) => onChange(pickedValue)}
    />
  );
}

export function DeviceDateTimePicker(props: DateTimePickerProps) {
  return Platform.OS === 'android' ? (
    <AndroidPickerDialog {...props} />
  ) : (
    <IosInlinePicker {...props} />
  );
}
