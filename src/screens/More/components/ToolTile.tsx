import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import type { IconName } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Touchable } from '../../../components/Touchable';
import { layout } from '../../../theme/layout';

interface ToolTileProps {
  icon: IconName;
  title: string;
  description: string;
  onPress: () => void;
}

export function ToolTile({ icon, title, description, onPress }: ToolTileProps): ReactElement {
  return (
    <Touchable aria-label={title} onPress={onPress} style={layout.fill}>
      <Card style={styles.card}>
        <IconTile icon={icon} size={36} />
        <View>
          <AppText variant="price" shrinksToFit>
            {title}
          </AppText>
          <Caption>{description}</Caption>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
