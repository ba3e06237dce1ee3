@font-face {
  font-family: Pretendard-Regular;
  src: url('../../assets/fonts/Pretendard-Regular.otf');
}
@font-face {
  font-family: Pretendard-Medium;
  src: url('../../assets/fonts/Pretendard-Medium.otf');
}
@font-face {
  font-family: Pretendard-SemiBold;
  src: url('../../assets/fonts/Pretendard-SemiBold.otf');
}
@font-face {
  font-family: Pretendard-Bold;
  src: url('../../assets/fonts/Pretendard-Bold.otf');
}

html {
  height: 100%;
  background: rgb(var(--border));
}

/* The transform keeps dialogs, which are position: fixed, inside the phone's width. */
body {
  height: 100%;
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
  transform: translateZ(0);
  font-family: Pretendard-Regular;
  word-break: keep-all;
}

#root {
  display: flex;
  height: 100%;
}

* {
  scrollbar-width: none;
}

/* On a phone a long word breaks, and never widens its row. */
[dir='auto'] {
  min-width: 0;
}

/* react-native-web ignores maxFontSizeMultiplier, which holds tabular digits to 1.5 times. */
.text-base[style*='tabular-nums'] {
  font-size: min(1rem, 24px);
}
.text-sm[style*='tabular-nums'] {
  font-size: min(0.875rem, 21px);
}

/* A phone's text box grows with its text. */
textarea {
  field-sizing: content;
}

input:focus,
textarea:focus {
  outline: none;
}

#tray {
  position: fixed;
  top: 16px;
  left: calc(50% + 231px);
  display: grid;
  gap: 8px;
  width: 256px;
  font: 14px/20px Pretendard-Regular;
}

#tray button {
  display: grid;
  padding: 12px 16px;
  border-radius: 16px;
  color: rgb(var(--foreground));
  background: rgb(var(--card));
  text-align: left;
  overflow-wrap: anywhere;
}
