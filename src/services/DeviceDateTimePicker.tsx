import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from './types';

function AndroidPickerDialog({ mode, value, onChange, onClose }: DateTimePickerProps) {
  // Effect events keep a render with new props from reopening the dialog.
  const getInitialValue = useEffectEvent(() => value);
  const reportResult = useEffectEvent((pickedValue?: Date) => {
    if (pickedValue) {
      onChange(pickedValue);
    }
    onClose();
  });

  useEffect(() => {
    let isOpen = true;
    const handleResult = (pickedValue?: Date) => {
      if (isOpen) {
        isOpen = false;
        reportResult(pickedValue);
      }
    };
    DateTimePickerAndroid.open({
      mode,
      value: getInitialValue(),
      is24Hour: true,
      onValueChange: (_event, pickedValue) => handleResult(pickedValue),
      onDismiss: () => handleResult(),
      onError: () => handleResult(),
    });
    return () => {
      if (isOpen) {
        isOpen = false;
        // `dismiss` rejects when the activity is gone, which also removes the dialog.
        DateTimePickerAndroid.dismiss(mode).catch(() => undefined);
      }
    };
  }, [mode]);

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
