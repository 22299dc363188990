@font-face {
  font-family: 'AmiriQuran-Regular';
  src: url('../src/assets/fonts/AmiriQuran-Regular.ttf');
}

@font-face {
  font-family: 'Manrope-Bold';
  src: url('../src/assets/fonts/Manrope-Bold.ttf');
}

@font-face {
  font-family: 'Manrope-ExtraBold';
  src: url('../src/assets/fonts/Manrope-ExtraBold.ttf');
}

@font-face {
  font-family: 'PlusJakartaSans-Regular';
  src: url('../src/assets/fonts/PlusJakartaSans-Regular.ttf');
}

@font-face {
  font-family: 'PlusJakartaSans-SemiBold';
  src: url('../src/assets/fonts/PlusJakartaSans-SemiBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  background: #07110d;
  -webkit-tap-highlight-color: transparent;
  /* Phones place glyphs at fractional positions. */
  text-rendering: geometricPrecision;
  user-select: none;
}

#root {
  display: flex;
  margin: 0 auto;
}

/* Phones draw their scroll indicators over the content. */
* {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text field. The field's own border shows the focus. */
input {
  outline: none;
}

/* The count chip has a fixed size. Without this, Chromium lays out every card after each tap. */
[data-testid^='item-card-'] [role='button'] {
  contain: strict;
}

@media (min-width: 520px) {
  body {
    background: #1a2d27;
  }

  #root:not(.full-width) {
    /* Makes this element the containing block of the sheets, which have a fixed position. */
    transform: translateZ(0);
    width: 390px;
  }
}
