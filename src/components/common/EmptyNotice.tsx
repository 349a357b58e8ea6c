import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsTextOversized } from '../../hooks/useLayout';
import { SPACE } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';

interface Props {
  icon: IconName;
  title: string;
  line?: string;
  action?: { label: string; onPress: () => void };
}

export const EmptyNotice: FC<Props> = ({ icon, title, line, action }) => {
  const isTextOversized = useIsTextOversized();
  return (
    <View style={styles.notice}>
      <IconDisc name={icon} size={isTextOversized ? 56 : 96} />
      <AppText role="heading" variant="section" centered style={styles.spaced}>
        {title}
      </AppText>
      {!!line && (
        <AppText tone="muted" centered style={!isTextOversized && styles.line}>
          {line}
        </AppText>
      )}
      {action && (
        <Button
          label={action.label}
          style={[styles.spaced, styles.button]}
          onPress={() => action.onPress()}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.chips,
    paddingHorizontal: SPACE.cards,
    paddingVertical: SPACE.sections,
  },
  line: { maxWidth: 280 },
  spaced: { marginTop: SPACE.cards },
  button: { minWidth: 160 },
});
