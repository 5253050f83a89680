import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CodeBlock } from '@/components/CodeBlock';
import { Icon } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { Panel } from '@/components/Panel';
import { Prose } from '@/components/Prose';
import { RelatedLinks } from '@/components/RelatedLinks';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { spacing } from '@/config/theme';
import type { CheckStep } from '@/content/schemas';

import { DisruptionWarning } from './DisruptionWarning';

interface CheckStepViewProps {
  step: CheckStep;
  stepNumber: number;
  platform: string;
  onChoose(observation: string): void;
}

export function CheckStepView({ step, stepNumber, platform, onChoose }: CheckStepViewProps) {
  return (
    <>
      <Panel isPrimary>
        <Row isSpread>
          <AppText variant="label" color="accentText">
            Step {stepNumber}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {platform}
          </AppText>
        </Row>
        <Prose role="heading" variant="heading">
          {step.prompt}
        </Prose>
        <DisruptionWarning warning={step.disruptionWarning} />
        {step.command !== null && <CodeBlock code={step.command} copyLabel="Copy command" />}
        <Prose variant="secondary" color="textSecondary">
          {step.lookFor}
        </Prose>
      </Panel>
      <Section title="What do you see?">
        <View style={styles.options}>
          {step.options.map(({ label }) => (
            <ListCard
              key={label}
              aria-label={label}
              onPress={() => onChoose(label)}
              style={styles.option}>
              <AppText variant="bodyMedium" style={styles.optionLabel}>
                {label}
              </AppText>
              <Icon name="chevronRight" size={18} />
            </ListCard>
          ))}
        </View>
      </Section>
      <RelatedLinks links={step.relatedLinks} />
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  option: { alignItems: 'center', flexDirection: 'row', paddingRight: spacing.md },
  optionLabel: { flex: 1 },
});
