import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Poll, useCastVoteMutation } from '../../../api/generated';
import { AppText, Caption } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { joinDetails } from '../../../components/joinDetails';
import { useLanguage } from '../../../i18n/useLanguage';
import { useIsOffline } from '../../../modules/connection/connectionSlice';
import { useRequestFeedback } from '../../../modules/connection/useRequestFeedback';
import { KIND_APPEARANCES } from '../../../modules/instruments/KindHeader';
import { useNumberFormat } from '../../../modules/money/numberFormat';
import { useUser } from '../../../modules/session/sessionSlice';
import { useServerNow } from '../../../modules/time/clockSlice';
import { formatIstanbulTime } from '../../../modules/time/timeFormat';
import { layout } from '../../../theme/layout';
import { PollOptionRow } from './PollOptionRow';

const CATEGORY_APPEARANCES = {
  ...KIND_APPEARANCES,
  event: { icon: 'newspaper', tone: 'accent' },
} as const;

export function PollCard({ poll }: { poll: Poll }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const reportOutcome = useRequestFeedback();
  const { formatAmount } = useNumberFormat();
  const user = useUser();
  const isOffline = useIsOffline();
  const isClosed = useServerNow() >= Date.parse(poll.closesAt);
  const [selectedOptionId, setSelectedOptionId] = useState<string | null>(null);
  const [castVote, { isLoading, isSuccess }] = useCastVoteMutation();
  const { votedOptionId, voteCount } = poll;
  const isDecided = isClosed || voteCount !== null;

  function renderAction(): ReactElement {
    if (isDecided) {
      const countText =
        voteCount !== null &&
        t('polls.voteCount', { count: voteCount, amount: formatAmount(voteCount) });
      return (
        <Button
          size="medium"
          isDisabled
          label={joinDetails(t(votedOptionId ? 'polls.voted' : 'polls.closed'), countText)}
        />
      );
    }
    if (isOffline) return <Button size="medium" isDisabled label={t('polls.connectToVote')} />;
    if (!user)
      return (
        <Button
          size="medium"
          label={t('polls.signInToVote')}
          onPress={() => navigation.navigate('SignIn')}
        />
      );
    return (
      <Button
        size="medium"
        label={t('polls.vote')}
        isDisabled={!selectedOptionId}
        // After success, until the refetched poll brings the results.
        isLoading={isLoading || isSuccess}
        onPress={() =>
          selectedOptionId &&
          reportOutcome(castVote({ id: poll.id, voteInput: { optionId: selectedOptionId } }))
        }
      />
    );
  }

  return (
    <Card>
      <View style={layout.row}>
        <IconTile {...CATEGORY_APPEARANCES[poll.category]} size={24} />
        <Caption style={layout.fill}>{t(`polls.category.${poll.category}`)}</Caption>
        <Caption>
          {isClosed
            ? t('polls.closed')
            : t('polls.closesAt', { time: formatIstanbulTime(poll.closesAt, 'HH:mm', language) })}
        </Caption>
      </View>
      <AppText role="heading" variant="heading">
        {language === 'tr' ? poll.questionTr : poll.questionEn}
      </AppText>
      {poll.options.map((option) => (
        <PollOptionRow
          key={option.id}
          option={option}
          isSelected={option.id === (isDecided ? votedOptionId : selectedOptionId)}
          isDisabled={isDecided}
          onPress={() => setSelectedOptionId(option.id)}
        />
      ))}
      {renderAction()}
    </Card>
  );
}
