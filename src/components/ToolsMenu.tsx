import { memo, useState } from 'react';

import { CALCULATORS } from '@/content/calculatorCatalog';
import { useRootNavigation } from '@/hooks/useRootNavigation';

import { BottomSheet } from './BottomSheet';
import { Chip } from './Chip';
import { LinkRow } from './LinkRow';

export const ToolsMenu = memo(function ToolsMenuView() {
  const navigation = useRootNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = () => setIsOpen(false);
  return (
    <>
      <Chip label="Tools" icon="tools" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <BottomSheet title="Tools" onClose={closeMenu}>
          <LinkRow
            icon="playbook"
            title="Playbooks"
            subtitle="Troubleshoot step by step"
            onPress={() => {
              closeMenu();
              navigation.navigate('Playbooks');
            }}
          />
          {CALCULATORS.map(({ id, title, description }) => (
            <LinkRow
              key={id}
              icon={id}
              title={title}
              subtitle={description}
              onPress={() => {
                closeMenu();
                navigation.navigate('Calculator', { calculatorId: id });
              }}
            />
          ))}
        </BottomSheet>
      )}
    </>
  );
});
