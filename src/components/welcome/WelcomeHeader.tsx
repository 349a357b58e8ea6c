import type { FC } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useIsTextOversized } from '../../hooks/useLayout';
import { useAppDispatch } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import { languageChosen } from '../../store/account/accountSlice';
import { DARK, LIGHT, SPACE } from '../../theme';
import { AppText, Chip, Fill, Logo, Row } from '../common';

interface Props {
  isOverDarkScene: boolean;
}

export const WelcomeHeader: FC<Props> = ({ isOverDarkScene }) => {
  const { language } = useWords();
  const dispatch = useAppDispatch();
  const isTextOversized = useIsTextOversized();
  const otherLanguage = language === 'en' ? 'es' : 'en';

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.header}>
      <StatusBar
        barStyle={isOverDarkScene ? 'light-content' : 'dark-content'}
      />
      <Row gap={10} style={styles.row}>
        {!isTextOversized && <Logo size={40} />}
        <Fill>
          <AppText
            variant="figure"
            allowFontScaling={false}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={{ color: isOverDarkScene ? DARK.ink : LIGHT.ink }}
          >
            Remanso
          </AppText>
        </Fill>
        <Chip
          icon="translate"
          label={LANGUAGE_NAMES[otherLanguage]}
          onPress={() => dispatch(languageChosen(otherLanguage))}
        />
      </Row>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0 },
  row: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.cards },
});
