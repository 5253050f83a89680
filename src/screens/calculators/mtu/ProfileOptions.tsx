import { View } from 'react-native';

import {
  ESP_TRANSFORMS,
  type EspTransformId,
  MAX_LABEL_COUNT,
  MPLS_LABEL_BYTES,
  type TunnelOptions,
  type TunnelProfileId,
} from '@/calculators/mtu/tunnelHeaders';
import { formatQuantity } from '@/calculators/numbers';
import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Row';
import { SegmentedControl } from '@/components/SegmentedControl';

import { Stepper } from '../parts/Stepper';

const TRANSFORM_SEGMENTS = (Object.keys(ESP_TRANSFORMS) as EspTransformId[]).map(value => ({
  value,
  label: ESP_TRANSFORMS[value].label,
}));

const MODE_SEGMENTS = [
  { value: 'tunnel', label: 'Tunnel mode' },
  { value: 'transport', label: 'Transport mode' },
] as const;

interface OptionsProps {
  options: TunnelOptions;
  onChange(change: Partial<TunnelOptions>): void;
}

function OptionCheckbox({
  label,
  isChecked,
  onPress,
}: {
  label: string;
  isChecked: boolean;
  onPress(): void;
}) {
  return (
    <Chip
      role="checkbox"
      label={label}
      trailingIcon={isChecked ? 'checkboxOn' : 'checkboxOff'}
      isSelected={isChecked}
      onPress={onPress}
    />
  );
}

function LabelCountOption({ options: { labelCount }, onChange }: OptionsProps) {
  return (
    <Row isSpread>
      <View>
        <AppText variant="bodyStrong">{formatQuantity(labelCount, 'label')}</AppText>
        <AppText variant="caption" color="textMuted">
          {MPLS_LABEL_BYTES} bytes per label
        </AppText>
      </View>
      <Stepper
        label="Label count"
        value={labelCount}
        maximum={MAX_LABEL_COUNT}
        onChange={count => onChange({ labelCount: count })}
      />
    </Row>
  );
}

/** The assumptions behind a profile's overhead, as controls. */
export function ProfileOptions({
  profileId,
  options,
  onChange,
}: OptionsProps & { profileId: TunnelProfileId }) {
  if (profileId === 'MPLS') {
    return <LabelCountOption options={options} onChange={onChange} />;
  }
  const hasGre = profileId === 'GRE' || profileId === 'DMVPN';
  const hasEsp = profileId === 'IPSEC' || profileId === 'DMVPN';
  return (
    <>
      {hasEsp && (
        <SegmentedControl
          label="Transform"
          segments={TRANSFORM_SEGMENTS}
          value={options.transformId}
          onChange={transformId => onChange({ transformId })}
        />
      )}
      {hasGre && hasEsp && (
        <SegmentedControl
          label="IPsec mode"
          segments={MODE_SEGMENTS}
          value={options.ipsecMode}
          onChange={ipsecMode => onChange({ ipsecMode })}
        />
      )}
      {(hasGre || hasEsp) && (
        <Row>
          {hasGre && (
            <OptionCheckbox
              label="Tunnel key"
              isChecked={options.hasGreKey}
              onPress={() => onChange({ hasGreKey: !options.hasGreKey })}
            />
          )}
          {hasEsp && (
            <OptionCheckbox
              label="NAT-T"
              isChecked={options.hasNatTraversal}
              onPress={() => onChange({ hasNatTraversal: !options.hasNatTraversal })}
            />
          )}
        </Row>
      )}
    </>
  );
}
