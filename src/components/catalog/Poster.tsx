import type { FC, ReactNode } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { themedStyles } from '../../theme';

interface Props {
  url: string | null;
  /** A larger copy, drawn over the first once it arrives. */
  sharperUrl?: string;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export const Poster: FC<Props> = ({ url, sharperUrl, style, children }) => (
  <View style={[useStyles().frame, style]}>
    {[url, sharperUrl].map(
      (uri, layer) =>
        uri && (
          <Image
            key={layer}
            aria-hidden
            source={{ uri }}
            style={StyleSheet.absoluteFill}
          />
        ),
    )}
    {children}
  </View>
);

const useStyles = themedStyles(colors => ({
  frame: { overflow: 'hidden', backgroundColor: colors.tint },
}));
