@import './fonts.css';

html,
body,
#app {
  display: flex;
  flex-direction: column;
  height: 100%;
  margin: 0;
  overflow: hidden;
  color-scheme: light dark;
}

/* Yoga limits a Text to its parent's width, but does not shrink it to fit siblings. */
:where(:not(input)[dir='auto']) {
  flex-shrink: 0;
  max-width: 100%;
}

/* A phone's scroll bars take no room. */
* {
  scrollbar-width: none;
}
