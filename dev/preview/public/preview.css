@font-face {
  font-family: 'Barlow-Regular';
  src: url('/fonts/Barlow-Regular.ttf');
}

@font-face {
  font-family: 'Barlow-Medium';
  src: url('/fonts/Barlow-Medium.ttf');
}

@font-face {
  font-family: 'Barlow-SemiBold';
  src: url('/fonts/Barlow-SemiBold.ttf');
}

@font-face {
  font-family: 'BarlowSemiCondensed-SemiBold';
  src: url('/fonts/BarlowSemiCondensed-SemiBold.ttf');
}

@font-face {
  font-family: 'IBMPlexSans-SemiBold';
  src: url('/fonts/IBMPlexSans-SemiBold.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

#root > pre {
  overflow: auto;
  padding: 16px;
  white-space: pre-wrap;
}

#root:has(.phone-frame) {
  align-items: center;
  background: #8a9199;
  justify-content: center;
}

.phone-frame {
  background: #16324f;
  border: 10px solid #06090d;
  border-radius: 54px;
  box-shadow: 0 24px 60px rgb(0 0 0 / 35%);
  height: min(844px, 100% - 40px);
  width: 390px;
}

/* A desktop browser resolves env(safe-area-inset-*) to 0. These are the insets of a 390 x 844 iPhone. */
[style*='safe-area-inset-top'] {
  padding-bottom: 34px !important;
  padding-top: 47px !important;
}

/* A narrower phone has a plain status bar and no home bar. */
@media (max-width: 374px) {
  [style*='safe-area-inset-top'] {
    padding-bottom: 0 !important;
    padding-top: 20px !important;
  }
}

/* A phone draws neither permanent scroll bars nor an outline around the focused text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* React Native positions every view relatively, so a later sibling paints above an absolute one. */
svg {
  position: relative;
}
