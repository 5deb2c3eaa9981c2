import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DayHours } from '../../../api/generated';
import { AppText, Caption } from '../../../components/AppText';
import { RowGroup } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { joinDetails } from '../../../components/joinDetails';
import { Touchable } from '../../../components/Touchable';
import { useLanguage } from '../../../i18n/useLanguage';
import { formatDayHours, formatDayName, getIstanbulDay } from '../../../modules/shops/hoursFormat';
import { OpenStatus } from '../../../modules/shops/OpenStatus';
import { useServerNow } from '../../../modules/time/clockSlice';
import { layout, SCREEN_GUTTER } from '../../../theme/layout';

export function WeeklyHoursCard({ hours }: { hours: DayHours[] }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = getIstanbulDay(useServerNow());
  const [isExpanded, setIsExpanded] = useState(false);

  function renderDay(dayHours: DayHours): ReactElement {
    const isToday = dayHours.day === today;
    const textProps = isToday ? ({ variant: 'bodyStrong', color: 'accentText' } as const) : {};
    return (
      <View key={dayHours.day} accessible style={layout.splitRow}>
        <AppText {...textProps}>
          {joinDetails(formatDayName(dayHours.day, language), isToday && t('shop.today'))}
        </AppText>
        <AppText {...textProps}>{formatDayHours(dayHours, t)}</AppText>
      </View>
    );
  }

  return (
    <RowGroup>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={layout.listRow}
      >
        <IconTile icon="time" />
        <View style={layout.fill}>
          <OpenStatus hours={hours} isDetailed variant="bodyStrong" />
          <Caption>{t('shop.hoursNote')}</Caption>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} />
      </Touchable>
      {isExpanded && (
        <View style={[layout.stack, { padding: SCREEN_GUTTER }]}>{hours.map(renderDay)}</View>
      )}
    </RowGroup>
  );
}
