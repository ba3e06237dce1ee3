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

input:focus,
textarea:focus {
  outline: none;
}
