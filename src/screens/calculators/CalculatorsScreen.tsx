import { CalculatorTiles } from '@/components/CalculatorTiles';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { TabHeader } from '@/components/TabHeader';
import { ToolsMenu } from '@/components/ToolsMenu';

export function CalculatorsScreen() {
  return (
    <Screen>
      <ScrollBody contentWidth="wide">
        <TabHeader
          title="Calculators"
          subtitle="Results update as you type"
          action={<ToolsMenu />}
        />
        <CalculatorTiles />
      </ScrollBody>
    </Screen>
  );
}
