import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '../theme/colors';
import { GAP, layout, MIN_TOUCH_SIZE } from '../theme/layout';
import { createThemedStyles } from '../theme/ThemeContext';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface SectionHeaderProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  tone?: Tone;
}

/** `children` appear after the rule: an update time, a count or a link. */
export function SectionHeader({ icon, title, tone, children }: SectionHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <IconTile icon={icon} tone={tone} />
      <AppText role="heading" variant="price" style={layout.shrink}>
        {title}
      </AppText>
      <View style={styles.rule} />
      {children && <View style={layout.shrink}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: -8,
  },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
}));
