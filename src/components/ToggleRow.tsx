import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layout } from '../theme/layout';
import { AppText, Caption } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { type BooleanControlProps, Toggle } from './Toggle';

interface ToggleRowProps extends BooleanControlProps {
  icon: IconName;
  description: string;
}

export function ToggleRow({ icon, description, ...toggleProps }: ToggleRowProps): ReactElement {
  return (
    <View style={layout.listRow}>
      <IconTile icon={icon} />
      <View style={layout.fill}>
        <AppText variant="bodyStrong">{toggleProps.label}</AppText>
        <Caption>{description}</Caption>
      </View>
      <Toggle {...toggleProps} />
    </View>
  );
}
