import { formatQuantity } from '@/calculators/numbers';
import { EmptyState } from '@/components/EmptyState';
import { ListBody } from '@/components/ListBody';
import { Row } from '@/components/Row';
import { SearchField } from '@/components/SearchField';
import { SplitView } from '@/components/SplitView';
import { TabHeader } from '@/components/TabHeader';
import { ToolsMenu } from '@/components/ToolsMenu';
import { RECIPES, searchRecipes } from '@/content/recipeCatalog';
import { useOpenDetail } from '@/hooks/useOpenDetail';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useRecipeStore, useStores } from '@/store/StoreContext';

import { RecipeDetail } from './RecipeDetail';
import { RecipeRow } from './RecipeRow';

export function RecipesScreen() {
  const { recipeStore } = useStores();
  const { isSplitView } = useWindowLayout();
  const searchText = useRecipeStore(state => state.searchText);
  const selectedId = useRecipeStore(state => state.selectedId);
  const openRecipe = useOpenDetail('recipe', recipeStore);
  const setSearchText = (text: string) => recipeStore.setState({ searchText: text });
  const recipes = searchRecipes(searchText);
  const paneRecipe = isSplitView
    ? (recipes.find(({ id }) => id === selectedId) ?? recipes[0])
    : undefined;

  const header = (
    <>
      <TabHeader
        title="Recipes"
        subtitle={formatQuantity(RECIPES.length, 'configuration')}
        action={<ToolsMenu />}
      />
      <Row>
        <SearchField
          label="Search recipes and commands"
          value={searchText}
          onChangeText={setSearchText}
        />
      </Row>
    </>
  );
  const list = (
    <ListBody
      isHeaderPinnable
      header={header}
      items={recipes}
      filterKey={searchText}
      initialRowCount={isSplitView ? 13 : 8}
      renderItem={({ item, index }) => (
        <RecipeRow
          recipe={item}
          isFirstInCategory={item.category !== recipes[index - 1]?.category}
          isLastInCategory={item.category !== recipes[index + 1]?.category}
          isSelected={item === paneRecipe}
          onPress={openRecipe}
        />
      )}
      emptyState={
        <EmptyState
          icon="search"
          title="No recipes match"
          message="Try a protocol, a feature or part of a command."
          action={{ label: 'Show all recipes', onPress: () => setSearchText('') }}
        />
      }
    />
  );
  const detail = paneRecipe ? (
    <RecipeDetail key={paneRecipe.id} recipeId={paneRecipe.id} />
  ) : (
    <EmptyState
      icon="recipe"
      title="Pick a recipe"
      message="It opens here, with its checks and its rollback."
    />
  );
  return <SplitView list={list} detail={detail} />;
}
