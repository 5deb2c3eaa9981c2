import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '../theme/colors';
import { layout } from '../theme/layout';
import { AppText, Caption } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface MenuRowProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  value?: string;
  tone?: Tone;
}

export function MenuRow({ icon, label, onPress, value, tone }: MenuRowProps): ReactElement {
  return (
    <Touchable
      aria-label={value ? `${label}, ${value}` : label}
      onPress={onPress}
      style={[layout.listRow, styles.row]}
    >
      <IconTile icon={icon} tone={tone} />
      <AppText color={tone === 'negative' ? 'negative' : 'text'} style={layout.fill}>
        {label}
      </AppText>
      {value && (
        <Caption variant="label" numberOfLines={1} style={styles.value}>
          {value}
        </Caption>
      )}
      <Icon name="chevron-forward" size={16} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 52 }, value: { maxWidth: '45%' } });
