import { StyleSheet } from 'react-native';

import { formatQuantity } from '@/calculators/numbers';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/config/theme';
import {
  fillPlaceholders,
  findPlaceholderNames,
  getPlaceholderValue,
  type PlaceholderValues,
} from '@/content/placeholders';
import { useCopy } from '@/hooks/useCopy';

interface CopyAllFooterProps {
  snippet: string;
  values: PlaceholderValues;
  onShowFields(): void;
}

/** A device would accept `<NAME>` as a name or a secret, so the unfilled count stays in view. */
export function CopyAllFooter({ snippet, values, onShowFields }: CopyAllFooterProps) {
  const copy = useCopy();
  const unfilledCount = findPlaceholderNames(snippet).filter(
    name => getPlaceholderValue(values, name) === ''
  ).length;
  const isComplete = unfilledCount === 0;
  const status = isComplete
    ? 'All values filled'
    : `${formatQuantity(unfilledCount, 'value')} unfilled`;
  const color = isComplete ? 'success' : 'warning';
  return (
    <Footer>
      <Row style={styles.row}>
        <Touchable
          aria-label={`${status}. Go to your values`}
          onPress={onShowFields}
          style={styles.status}>
          <Icon name={isComplete ? 'circleCheck' : 'warning'} size={17} color={color} />
          <AppText variant="label" color={color}>
            {status}
          </AppText>
        </Touchable>
        <Button
          variant="primary"
          icon="copy"
          label="Copy all"
          onPress={() => copy(fillPlaceholders(snippet, values))}
          style={styles.button}
        />
      </Row>
    </Footer>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.lg },
  status: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  button: { flexGrow: 1 },
});
