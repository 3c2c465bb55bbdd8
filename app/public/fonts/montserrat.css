/*
 * Each weight comes whole, and as its Latin letters alone, which are a third of the size and all
 * that most pages need. The files were made from the phones' with fontTools:
 *   pyftsubset Montserrat_700Bold.ttf --flavor=woff2 --no-hinting --layout-features+=tnum \
 *     --name-IDs='*' --unicodes='*'      (or the range below)
 */

@font-face {
  font-family: Montserrat-Regular;
  src: url(Regular.woff2);
}
@font-face {
  font-family: Montserrat-Regular;
  src: url(Regular-latin.woff2);
  unicode-range: U+0-17F, U+218-21B, U+2000-20BF, U+2122, U+2190-2212;
}

@font-face {
  font-family: Montserrat-Medium;
  src: url(Medium.woff2);
}
@font-face {
  font-family: Montserrat-Medium;
  src: url(Medium-latin.woff2);
  unicode-range: U+0-17F, U+218-21B, U+2000-20BF, U+2122, U+2190-2212;
}

@font-face {
  font-family: Montserrat-SemiBold;
  src: url(SemiBold.woff2);
}
@font-face {
  font-family: Montserrat-SemiBold;
  src: url(SemiBold-latin.woff2);
  unicode-range: U+0-17F, U+218-21B, U+2000-20BF, U+2122, U+2190-2212;
}

@font-face {
  font-family: Montserrat-Bold;
  src: url(Bold.woff2);
}
@font-face {
  font-family: Montserrat-Bold;
  src: url(Bold-latin.woff2);
  unicode-range: U+0-17F, U+218-21B, U+2000-20BF, U+2122, U+2190-2212;
}
