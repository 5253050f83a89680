import type { MtuResult } from '@/calculators/mtu/calculateMtu';
import { buildMtuConfigs } from '@/calculators/mtu/mtuConfig';
import { CodeBlock } from '@/components/CodeBlock';
import { Prose } from '@/components/Prose';
import { Section } from '@/components/Section';
import { useCopy } from '@/hooks/useCopy';

export function MtuConfigSections({ mtu }: { mtu: MtuResult }) {
  const copy = useCopy();
  return buildMtuConfigs(mtu).map(({ title, lines, note }) => {
    const code = lines.join('\n');
    return (
      <Section
        key={title}
        title={title}
        action={{ label: 'Copy', accessibilityLabel: `Copy ${title}`, onPress: () => copy(code) }}>
        <CodeBlock code={code} />
        <Prose variant="secondary" color="textSecondary">
          {note}
        </Prose>
      </Section>
    );
  });
}
