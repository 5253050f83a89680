import { memo } from 'react';

import { describeLink } from '@/content/describeLink';
import type { RelatedLink } from '@/content/schemas';
import { useOpenLink } from '@/hooks/useOpenLink';

import { LinkRow } from './LinkRow';
import { RowGroup } from './RowGroup';
import { Section } from './Section';

export const RelatedLinks = memo(function RelatedLinkList({
  links,
}: {
  links: readonly RelatedLink[];
}) {
  const openLink = useOpenLink();
  if (links.length === 0) {
    return null;
  }
  return (
    <Section title="Related">
      <RowGroup>
        {links.map(link => (
          <LinkRow
            key={link.id}
            {...describeLink(link)}
            icon={link.kind}
            titleLineCount={2}
            onPress={() => openLink(link)}
          />
        ))}
      </RowGroup>
    </Section>
  );
});
