import { Section } from '@/components/Section';
import { TextField } from '@/components/TextField';
import { spacing, typography } from '@/config/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

const MIN_LINE_COUNT = 5;
const MAX_LINE_COUNT = 8;

interface PrefixListFieldProps {
  value: string;
  onChangeText(text: string): void;
  onFocusChange(isFocused: boolean): void;
  isInvalid: boolean;
}

export function PrefixListField(fieldProps: PrefixListFieldProps) {
  const { value, onChangeText } = fieldProps;
  const lineCount = Math.max(value.split('\n', MAX_LINE_COUNT).length, MIN_LINE_COUNT);
  // With large text the field keeps its height, so that it fits above the keyboard.
  const { isLargeText } = useWindowLayout();
  const height =
    (isLargeText ? MAX_LINE_COUNT : lineCount) * typography.value.lineHeight + 2 * spacing.md;
  return (
    <Section
      title="Prefixes"
      action={value === '' ? null : { label: 'Clear', onPress: () => onChangeText('') }}>
      <TextField
        {...fieldProps}
        isLabelHidden
        multiline
        label="Prefixes"
        placeholder={'10.0.0.0/24\n10.0.1.0 255.255.255.0'}
        keyboardType="numbers-and-punctuation"
        style={{ height }}
      />
    </Section>
  );
}
