import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Shop } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { layout, MIN_TOUCH_SIZE } from '../../theme/layout';

/** The shop's name above `children`, as a link to its detail screen. */
export function ShopLink({ shop, children }: PropsWithChildren<{ shop: Shop }>): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate('ShopDetail', { shopId: shop.id })}
      style={styles.link}
    >
      <View style={layout.tightRow}>
        <AppText variant="heading" style={layout.shrink}>
          {shop.name}
        </AppText>
        <Icon name="chevron-forward" size={14} color="textSecondary" />
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
});
