import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, TONES } from '../theme/colors';
import { layout, RADIUS, useIsCompact } from '../theme/layout';
import { useColors } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TextButton } from './TextButton';

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  icon: IconName;
  message: string;
  title?: string;
  tone?: Tone;
  action?: LabeledAction;
}

export function Banner({
  icon,
  message,
  title,
  tone = 'accent',
  action,
}: BannerProps): ReactElement {
  const colors = useColors();
  const isCompact = useIsCompact();
  const { foreground, background } = TONES[tone];
  const borderColor = tone === 'accent' ? colors.accentHalo : colors.border;
  const actionButton = action && (
    <TextButton {...action} color={tone === 'neutral' ? 'accentText' : foreground} />
  );
  return (
    <View
      role="alert"
      style={[layout.row, styles.banner, { backgroundColor: colors[background], borderColor }]}
    >
      <Icon name={icon} size={18} color={foreground} />
      <View style={styles.body}>
        <AppText
          variant="label"
          color={foreground}
          style={[styles.message, isCompact && action && styles.messageAboveAction]}
        >
          {title && (
            <AppText variant="labelStrong" color={foreground}>
              {title}{' '}
            </AppText>
          )}
          {message}
        </AppText>
        {isCompact && actionButton}
      </View>
      {!isCompact && actionButton}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 12, borderRadius: RADIUS.control, borderWidth: 1 },
  body: { flex: 1, alignItems: 'flex-start' },
  message: { paddingVertical: 11 },
  messageAboveAction: { paddingBottom: 0 },
});
