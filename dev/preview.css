/* The weight range stops the browser from synthesizing bold for SVG text. */
@font-face {
  font-family: Nunito-Black;
  font-weight: 100 900;
  src: url('../src/assets/fonts/Nunito-Black.ttf');
}
@font-face {
  font-family: Nunito-ExtraBold;
  src: url('../src/assets/fonts/Nunito-ExtraBold.ttf');
}
@font-face {
  font-family: Nunito-Bold;
  src: url('../src/assets/fonts/Nunito-Bold.ttf');
}
@font-face {
  font-family: Nunito-Regular;
  src: url('../src/assets/fonts/Nunito-Regular.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

* {
  scrollbar-width: none;
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: #24252b;
  color-scheme: dark;
}

#phone {
  display: flex;
  width: 100%;
  height: 100%;
  overflow: clip;
  background: #000;
  user-select: none;
}

/* A desktop window shows the app at phone size, unless the URL has `?fill`. */
@media (min-width: 600px) and (pointer: fine) {
  body:not(.fill) #phone {
    width: 390px;
    height: min(804px, 100dvh - 56px);
    padding: 20px 0;
    border-radius: 44px;
    box-shadow: 0 24px 80px #0008;
  }
}

input,
textarea {
  outline: none;
  text-overflow: ellipsis;
}

/* A browser scrolls `overflow: hidden` to reveal a focused stone; a phone does not. */
[data-testid='board'] {
  overflow: clip !important;
}

/* `?largeText` stands in for a system text size of 200%, which icons ignore. */
.largeText [dir='auto']:not([style*='MaterialDesignIcons'], input, textarea) {
  zoom: 2;
}
.largeText :is(input, textarea) {
  font-size: 32px !important;
}

/* Otherwise the browser scrolls the list under an emulated touch. */
[data-testid='drag-handle'] {
  touch-action: none !important;
}

.share-sheet {
  box-sizing: border-box;
  width: min(420px, 100vw - 24px);
  max-height: 78dvh;
  margin: 12px 12px auto auto;
  padding: 16px;
  border: 0;
  border-radius: 18px;
  background: #f2f2f7;
  color: #17181c;
  color-scheme: light;
  font:
    14px/1.4 Nunito-Regular,
    sans-serif;

  & form {
    display: flex;
    align-items: center;
    justify-content: space-between;
    font-family: Nunito-ExtraBold;
  }
  & button {
    height: 44px;
    padding: 0 20px;
    border: 0;
    border-radius: 22px;
    background: #17181c;
    color: #fff;
    font: inherit;
  }
  & pre {
    font: inherit;
    white-space: pre-wrap;
    overflow-wrap: anywhere;
  }
  & img {
    width: 100%;
  }
}
