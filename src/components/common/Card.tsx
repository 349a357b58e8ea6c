import { Children, type FC } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADII, SHADOWS, SPACE, themedStyles } from '../../theme';

interface Props extends ViewProps {
  /** Draws its children edge to edge, with a hairline between them. */
  rows?: boolean;
}

export const Card: FC<Props> = ({ rows, style, children, ...rest }) => {
  const styles = useStyles();
  return (
    <View style={[styles.card, !rows && styles.padded, style]} {...rest}>
      {rows
        ? Children.map(Children.toArray(children), (row, index) => (
            <View style={index > 0 && styles.ruled}>{row}</View>
          ))
        : children}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  card: {
    borderRadius: RADII.card,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.card,
  },
  padded: { padding: SPACE.padding, gap: SPACE.cards },
  ruled: { borderTopWidth: 1, borderColor: colors.hairline },
}));
