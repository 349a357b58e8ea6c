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

/* A phone's scroll bars take no room. */
* {
  scrollbar-width: none;
}
