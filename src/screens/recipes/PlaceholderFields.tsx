import { memo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Section } from '@/components/Section';
import { TextField } from '@/components/TextField';
import { spacing } from '@/config/theme';
import type { PlaceholderValues } from '@/content/placeholders';
import type { Placeholder, Recipe } from '@/content/schemas';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useRecipeStore } from '@/store/StoreContext';

/** Fits 15 monospaced characters, a dotted quad. A longer example gets the full width. */
const HALF_WIDTH = { points: 171, characterCount: 15 };

interface PlaceholderFieldProps {
  recipeId: string;
  placeholder: Placeholder;
  value: string;
}

const PlaceholderField = memo(function PlaceholderFieldView({
  recipeId,
  placeholder,
  value,
}: PlaceholderFieldProps) {
  const { name, label, example, isSecret } = placeholder;
  const setValue = useRecipeStore(state => state.setValue);
  const { fontScale } = useWindowLayout();
  const width = example.length > HALF_WIDTH.characterCount ? '100%' : HALF_WIDTH.points * fontScale;
  // Android keyboards do not learn from a password field.
  const keyboardType = isSecret && Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';
  return (
    <View style={[styles.field, { width }]}>
      <TextField
        label={label}
        placeholder={example}
        keyboardType={keyboardType}
        importantForAutofill="no"
        value={value}
        onChangeText={text => setValue(recipeId, name, text)}
      />
    </View>
  );
});

export function PlaceholderFields({
  recipe,
  values,
}: {
  recipe: Recipe;
  values: PlaceholderValues;
}) {
  const clearValues = useRecipeStore(state => state.clearValues);
  const hasValues = Object.values(values).some(value => value !== '');
  return (
    <Section
      title="Your values"
      action={hasValues ? { label: 'Clear', onPress: () => clearValues(recipe.id) } : null}>
      <View style={styles.fields}>
        {recipe.placeholders.map(placeholder => (
          <PlaceholderField
            key={placeholder.name}
            recipeId={recipe.id}
            placeholder={placeholder}
            value={values[placeholder.name] ?? ''}
          />
        ))}
      </View>
      <AppText variant="caption" color="textMuted">
        Gray text is only an example. Your values are never saved, and go when the app closes.
      </AppText>
    </Section>
  );
}

const styles = StyleSheet.create({
  fields: {
    alignItems: 'flex-end',
    columnGap: 10,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
  },
  field: { flexGrow: 1, flexShrink: 1 },
});
