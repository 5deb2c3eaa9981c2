import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { useIsCompact } from '../theme/layout';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface FormIntroProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
}

/** The centred icon, title and sentence at the top of a short form. */
export function FormIntro({ icon, title, message, tone }: FormIntroProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View style={styles.intro}>
      {!isCompact && <IconTile icon={icon} tone={tone} size={72} />}
      <View style={styles.texts}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: 16, padding: 12 },
  texts: { alignSelf: 'stretch', gap: 4 },
});
