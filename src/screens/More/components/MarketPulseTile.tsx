import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useListPollsQuery } from '../../../api/generated';
import { AccentGradient } from '../../../components/AccentGradient';
import { AppText, Caption } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { joinDetails } from '../../../components/joinDetails';
import { Touchable } from '../../../components/Touchable';
import { useLanguage } from '../../../i18n/useLanguage';
import { layout, RADIUS } from '../../../theme/layout';
import { createThemedStyles, useColors } from '../../../theme/ThemeContext';

export function MarketPulseTile(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const colors = useColors();
  const styles = useStyles();
  const navigation = useNavigation();
  const { data: polls = [] } = useListPollsQuery();
  const [firstPoll] = polls;
  const description = firstPoll
    ? joinDetails(
        t('polls.countToday', { count: polls.length }),
        language === 'tr' ? firstPoll.questionTr : firstPoll.questionEn,
      )
    : t('polls.description');

  return (
    <Touchable
      aria-label={t('polls.title')}
      accessibilityHint={description}
      onPress={() => navigation.navigate('MarketPulse')}
    >
      <Card>
        <LinearGradient
          colors={[colors.surface, colors.accentSurface]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.circle} />
        <View style={layout.splitRow}>
          <View style={[layout.center, styles.emblem]}>
            <AccentGradient />
            <Icon name="pulse" size={24} color="iconOnAccent" />
          </View>
          <IconTile icon="arrow-forward" />
        </View>
        <View>
          <AppText variant="heading">{t('polls.title')}</AppText>
          <Caption>{description}</Caption>
        </View>
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    position: 'absolute',
    top: -70,
    right: -50,
    width: 160,
    height: 160,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentHalo,
  },
  emblem: { width: 44, height: 44, borderRadius: 13, overflow: 'hidden' },
}));
