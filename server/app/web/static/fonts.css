@font-face {
  font-family: Nunito;
  font-weight: 400;
  font-display: swap;
  src: url('/fonts/400Regular/Nunito_400Regular.ttf');
}

@font-face {
  font-family: Nunito;
  font-weight: 600;
  font-display: swap;
  src: url('/fonts/600SemiBold/Nunito_600SemiBold.ttf');
}

@font-face {
  font-family: Nunito;
  font-weight: 800;
  font-display: swap;
  src: url('/fonts/800ExtraBold/Nunito_800ExtraBold.ttf');
}

@font-face {
  font-family: Nunito;
  font-weight: 900;
  font-display: swap;
  src: url('/fonts/900Black/Nunito_900Black.ttf');
}
