@import './fonts.css';

body {
  margin: 0;
  overflow: hidden;
}

main {
  display: flex;
  height: 100dvh;
}

* {
  scrollbar-width: none;
}

/* A desktop browser reports env(safe-area-inset-*) as 0. These are a phone's values. */
.framed [style*='safe-area-inset'] {
  padding: 46px 0 26px !important;
}

.date-picker {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
  margin: auto;
  padding: 20px;
  border-radius: 20px;
  background: Canvas;
  box-shadow: 0 0 0 100vmax #0007;
}
.date-picker > * {
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid #8886;
  border-radius: 12px;
  font: 16px 'Figtree-SemiBold';
}
.date-picker input {
  grid-column: span 2;
}

.pdf-view {
  flex: 1;
  width: 100%;
  border: 0;
}
