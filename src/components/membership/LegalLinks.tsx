import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useWords } from '../../hooks/useWords';
import { useLegalLinksQuery } from '../../services/membership/MembershipService';
import { SPACE } from '../../theme';
import { AppText, Row, Touchable } from '../common';

const PAGES = ['terms', 'privacy'] as const;

export const LegalLinks: FC = () => {
  const { t } = useWords();
  const openLink = useOpenLink();
  const { data: links } = useLegalLinksQuery();
  return (
    <Row wrap gap={SPACE.sections} style={styles.centered}>
      {PAGES.map(page => {
        const url = links?.[`${page}Url`];
        return (
          url && (
            <Touchable
              key={page}
              role="link"
              style={styles.centered}
              onPress={() => openLink(url)}
            >
              <AppText variant="label" tone="brand" centered>
                {t(`membership.${page}`)}
              </AppText>
            </Touchable>
          )
        );
      })}
    </Row>
  );
};

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
});
