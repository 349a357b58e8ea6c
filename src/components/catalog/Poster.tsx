import { useState, type FC, type ReactNode } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store/connection/selectors';
import { themedStyles } from '../../theme';

interface Props {
  url: string | null;
  /** A larger copy, drawn over the first once it arrives. */
  sharperUrl?: string;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export const Poster: FC<Props> = ({ url, sharperUrl, style, children }) => {
  const styles = useStyles();
  const [hasFailed, setHasFailed] = useState(false);
  // Part of the key, so that an image that failed offline reloads on reconnect.
  const shouldRetry = useAppSelector(
    state => hasFailed && selectIsOnline(state),
  );
  return (
    <View style={[styles.frame, style]}>
      {[url, sharperUrl].map(
        (uri, layer) =>
          uri && (
            <Image
              key={`${layer}-${shouldRetry}`}
              aria-hidden
              source={{ uri }}
              style={StyleSheet.absoluteFill}
              onError={() => setHasFailed(true)}
            />
          ),
      )}
      {children}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  frame: { overflow: 'hidden', backgroundColor: colors.tint },
}));
