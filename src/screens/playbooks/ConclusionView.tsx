import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { CodeBlock } from '@/components/CodeBlock';
import { Icon } from '@/components/Icon';
import { Panel } from '@/components/Panel';
import { Prose } from '@/components/Prose';
import { RelatedLinks } from '@/components/RelatedLinks';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { SourceCitation } from '@/components/SourceCitation';
import { colors, spacing } from '@/config/theme';
import type { ConclusionStep } from '@/content/schemas';

import { DisruptionWarning } from './DisruptionWarning';
import { OUTCOMES } from './outcomes';

export function ConclusionView({
  step,
  sourceCitation,
}: {
  step: ConclusionStep;
  sourceCitation: string;
}) {
  const { outcomeLabel, fixLabel, verificationLabel, icon, color, surface, border } =
    OUTCOMES[step.outcome];
  return (
    <>
      <Panel
        style={[styles.panel, { backgroundColor: colors[surface], borderColor: colors[border] }]}>
        <Row>
          <Icon name={icon} size={18} color={color} />
          <AppText variant="label" color={color}>
            {outcomeLabel}
          </AppText>
        </Row>
        <AppText role="heading" variant="heading">
          {step.title}
        </AppText>
        <Prose variant="secondary" color="textSecondary">
          {step.conclusion}
        </Prose>
      </Panel>
      <Section title={fixLabel}>
        <Prose>{step.fix}</Prose>
        <DisruptionWarning warning={step.disruptionWarning} />
        {step.fixCommand !== null && <CodeBlock code={step.fixCommand} copyLabel="Copy fix" />}
      </Section>
      <Section title={verificationLabel}>
        <Prose>{step.verification}</Prose>
        {step.command !== null && <CodeBlock code={step.command} copyLabel="Copy command" />}
      </Section>
      <RelatedLinks links={step.relatedLinks} />
      <SourceCitation citation={sourceCitation} />
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
});
