import { type ComponentRef, memo, useRef } from 'react';
import { type ScrollView, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { BelowFold } from '@/components/BelowFold';
import { CodeBlock } from '@/components/CodeBlock';
import { DetailHeader } from '@/components/DetailHeader';
import { Notice } from '@/components/Notice';
import { Prose } from '@/components/Prose';
import { RelatedLinks } from '@/components/RelatedLinks';
import { Row } from '@/components/Row';
import { ScrollBody } from '@/components/ScrollBody';
import { Section } from '@/components/Section';
import { SourceCitation } from '@/components/SourceCitation';
import { getById } from '@/content/getById';
import type { PlaceholderValues } from '@/content/placeholders';
import { RECIPES } from '@/content/recipeCatalog';
import { useIsMotionReduced } from '@/hooks/useReducedMotion';
import { useRecipeStore } from '@/store/StoreContext';

import { CopyAllFooter } from './CopyAllFooter';
import { PlaceholderFields } from './PlaceholderFields';

const NO_VALUES: PlaceholderValues = {};

export const RecipeDetail = memo(function RecipeDetailView({
  recipeId,
  onBack,
}: {
  recipeId: string;
  onBack?(): void;
}) {
  const recipe = getById(RECIPES, recipeId);
  const values = useRecipeStore(state => state.valuesByRecipeId[recipeId] ?? NO_VALUES);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const fieldsOffsetRef = useRef(0);
  const isAnimated = !useIsMotionReduced();
  const showFields = () =>
    scrollRef.current?.scrollTo({ y: fieldsOffsetRef.current, animated: isAnimated });

  return (
    <>
      <DetailHeader title="Recipe" onBack={onBack} />
      <ScrollBody ref={scrollRef}>
        <Row>
          <Badge label={recipe.category} color="accent" />
          <Badge label={recipe.platform} color="blue" />
        </Row>
        <AppText role="heading" variant="heading">
          {recipe.title}
        </AppText>
        <Prose color="textSecondary">{recipe.description}</Prose>
        <Notice tone="warning">{recipe.warning}</Notice>
        <CodeBlock code={recipe.snippet} placeholderValues={values} />
        <View
          onLayout={event => {
            fieldsOffsetRef.current = event.nativeEvent.layout.y;
          }}>
          <PlaceholderFields recipe={recipe} values={values} />
        </View>
        <BelowFold>
          <Section title="Verify">
            <CodeBlock
              code={recipe.verifyCommands}
              placeholderValues={values}
              copyLabel="Copy verify commands"
            />
          </Section>
          <Section title="Roll back">
            <CodeBlock
              code={recipe.rollback}
              placeholderValues={values}
              copyLabel="Copy rollback"
            />
          </Section>
          <Section title="Notes">
            {recipe.notes.split('\n\n').map(paragraph => (
              <Prose key={paragraph}>{paragraph}</Prose>
            ))}
            <SourceCitation citation={recipe.sourceCitation} />
          </Section>
          <RelatedLinks links={recipe.relatedLinks} />
        </BelowFold>
      </ScrollBody>
      <CopyAllFooter snippet={recipe.snippet} values={values} onShowFields={showFields} />
    </>
  );
});
