import { memo } from 'react';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { DetailHeader } from '@/components/DetailHeader';
import { Panel } from '@/components/Panel';
import { RelatedLinks } from '@/components/RelatedLinks';
import { Row } from '@/components/Row';
import { ScrollBody } from '@/components/ScrollBody';
import { SourceCitation } from '@/components/SourceCitation';
import { CARDS, getReadingMinutes } from '@/content/cardCatalog';
import { getById } from '@/content/getById';

import { CardMarkdown } from './CardMarkdown';
import { StarToggle } from './StarToggle';

export const CardDetail = memo(function CardDetailView({
  cardId,
  onBack,
}: {
  cardId: string;
  onBack?(): void;
}) {
  const card = getById(CARDS, cardId);
  return (
    <>
      <DetailHeader title="Concept card" onBack={onBack} action={<StarToggle card={card} />} />
      <ScrollBody>
        <Panel isPrimary>
          <Row isSpread>
            <Badge label={card.area} color="accentText" />
            <AppText variant="caption" color="textSecondary">
              {getReadingMinutes(card)} min read
            </AppText>
          </Row>
          <AppText role="heading" variant="heading">
            {card.title}
          </AppText>
          <AppText color="textSecondary">{card.previewText}</AppText>
        </Panel>
        <CardMarkdown markdown={card.body} />
        <SourceCitation citation={card.sourceCitation} />
        <RelatedLinks links={card.relatedLinks} />
      </ScrollBody>
    </>
  );
});
