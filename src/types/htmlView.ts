export interface HtmlViewProps {
  /** A complete HTML document. Its CSS may use the families in `FONTS`. */
  html: string;
  /** The accessibility label. */
  title: string;
  /** The view does not scroll: pass the value last given to `onHeightChange`. */
  height: number;
  onHeightChange: (contentHeight: number) => void;
  /** The view never navigates; the caller decides what to do with `url`. */
  onLinkPress: (url: string) => void;
}
