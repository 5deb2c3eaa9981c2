import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import type { LegalDocument } from '../../modules/legal/LegalDocumentRows';
import { buildConfig } from '../../services/buildConfig';

export function LegalDocumentScreen({
  route,
}: StaticScreenProps<{ document: LegalDocument }>): ReactElement {
  const { t } = useTranslation();
  const { document } = route.params;
  const sections = t(`${document}.sections`, {
    returnObjects: true,
    operator: buildConfig.operator,
  });
  return (
    <Screen title={t(`${document}.title`)}>
      <ScrollContent>
        {sections.map(({ heading, paragraphs }) => (
          <Card key={heading}>
            <AppText role="heading" variant="price">
              {heading}
            </AppText>
            {paragraphs.map((paragraph) => (
              <AppText key={paragraph} color="textSecondary" selectable>
                {paragraph}
              </AppText>
            ))}
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}
