import type { PropsWithChildren } from 'react';

import { AppText } from '@/components/AppText';
import { Panel } from '@/components/Panel';

import { CopyTarget } from './CopyTarget';
import { FittedValue } from './FittedValue';

interface PrimaryResultProps extends PropsWithChildren {
  label: string;
  value: string;
}

/** A calculator's one answer. `children` are its diagram. */
export function PrimaryResult({ label, value, children }: PrimaryResultProps) {
  return (
    <Panel isPrimary>
      <CopyTarget isPrimary description={`${label}, ${value}`} copyText={value}>
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
        <FittedValue text={value} variant="result" color="accentText" />
      </CopyTarget>
      {children}
    </Panel>
  );
}
