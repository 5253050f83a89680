import { View } from 'react-native';

import type { ParseFailure } from '@/calculators/parseResult';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';

export function FieldError({ failure: { message, hint } }: { failure: ParseFailure }) {
  useAnnouncement(message);
  return (
    <View>
      <AppText role="alert" variant="control" color="danger">
        {message}
      </AppText>
      {hint !== undefined && (
        <AppText variant="control" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}
