import { EmptyState } from '@/components/EmptyState';
import type { CalculatorId } from '@/content/calculatorCatalog';

interface CalculatorEmptyStateProps {
  calculatorId: CalculatorId;
  title: string;
  message: string;
  /** The example is offered only while it would overwrite nothing. */
  hasInput: boolean;
  onTryExample(): void;
}

export function CalculatorEmptyState({
  calculatorId,
  title,
  message,
  hasInput,
  onTryExample,
}: CalculatorEmptyStateProps) {
  const action = hasInput ? undefined : { label: 'Try an example', onPress: onTryExample };
  return <EmptyState icon={calculatorId} title={title} message={message} action={action} />;
}
