import { useNavigation } from '@react-navigation/native';
import type { FC, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { SPACE } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Fill, Row } from './Row';

interface Props {
  title?: string;
  /** Actions, at the trailing edge. */
  children?: ReactNode;
  onBack?: () => void;
}

export const TopBar: FC<Props> = ({ title, children, onBack }) => {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <Row gap={4} style={styles.bar}>
      <IconButton
        icon="arrow-left"
        label={t('common.back')}
        onPress={onBack ?? navigation.goBack}
      />
      <Fill>
        {!!title && (
          <AppText
            role="heading"
            variant="section"
            numberOfLines={2}
            maxFontSizeMultiplier={1.2}
          >
            {title}
          </AppText>
        )}
      </Fill>
      {children}
    </Row>
  );
};

const styles = StyleSheet.create({
  bar: { minHeight: 56, paddingHorizontal: SPACE.chips },
});
