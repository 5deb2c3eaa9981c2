import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/Card';
import { MenuRow } from '../../components/MenuRow';

export const LEGAL_DOCUMENTS = ['privacyNotice', 'terms'] as const;

export type LegalDocument = (typeof LEGAL_DOCUMENTS)[number];

/** A card with a row for each legal document, followed by the rows in `children`. */
export function LegalDocumentRows({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      {LEGAL_DOCUMENTS.map((document) => (
        <MenuRow
          key={document}
          icon="document-text-outline"
          label={t(`${document}.title`)}
          onPress={() => navigation.navigate('LegalDocument', { document })}
        />
      ))}
      {children}
    </RowGroup>
  );
}
