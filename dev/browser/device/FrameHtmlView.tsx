import type { FC, SyntheticEvent } from 'react';
import type { HtmlViewProps } from '../../../src/types/htmlView';
import fontFaces from '../fonts.css?inline';

const IFRAME_STYLE = { width: '100%', border: 0 };

/** A sandboxed iframe without scripts. It is same-origin so that the parent can measure it. */
export const FrameHtmlView: FC<HtmlViewProps> = ({
  html,
  title,
  height,
  onHeightChange,
  onLinkPress,
}) => {
  const handleClick = (event: MouseEvent): void => {
    const anchor = (event.target as Element).closest('a');
    if (anchor) {
      event.preventDefault();
      onLinkPress(anchor.getAttribute('href') ?? '');
    }
  };

  const handleLoad = (event: SyntheticEvent<HTMLIFrameElement>): void => {
    const { body } = event.currentTarget.contentDocument!;
    body.addEventListener('click', handleClick);
    new ResizeObserver(() => {
      // An inactive screen has `display: none`, and so a height of 0.
      if (body.offsetHeight > 0) {
        onHeightChange(body.offsetHeight);
      }
    }).observe(body);
  };

  return (
    <iframe
      title={title}
      sandbox="allow-same-origin"
      srcDoc={`${html}<style>${fontFaces}</style>`}
      height={height}
      style={IFRAME_STYLE}
      onLoad={handleLoad}
    />
  );
};
