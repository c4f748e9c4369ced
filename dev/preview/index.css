@import './fonts.css';

body {
  margin: 0;
  background: #d9d8d2;
  color: #182320;
  font: 14px 'Figtree-Regular';
}
main {
  display: flex;
  justify-content: safe center;
  gap: 24px;
  padding: 24px;
}

.phone {
  position: relative;
  flex: none;
  width: 390px;
  height: 844px;
  overflow: hidden;
  border-radius: 46px;
  background: #f4f3ef;
  box-shadow:
    0 0 0 7px #182320,
    0 20px 50px #0004;
}
.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}
.phone::before,
.phone::after {
  content: '';
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 20px;
  pointer-events: none;
}
.phone::before {
  top: 10px;
  width: 110px;
  height: 30px;
  background: #000;
}
.phone::after {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: #808080;
}

.panel {
  display: grid;
  flex: none;
  align-self: start;
  gap: 8px;
  width: 236px;
  padding: 16px;
  border-radius: 20px;
  background: #fff;
}
.panel h2 {
  margin: 6px 0 0;
  font: 14px 'Sora-SemiBold';
}
.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.panel select {
  width: 124px;
}
.panel select,
.panel button {
  padding: 6px 8px;
  border: 1px solid #c9c7be;
  border-radius: 10px;
  background: #fff;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.panel button:hover {
  background: #e0ebea;
}
.panel p {
  margin: 0;
  color: #58635e;
  overflow-wrap: anywhere;
}
.panel ul {
  display: grid;
  gap: 4px;
  max-height: 130px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}
.panel li button {
  width: 100%;
  text-align: left;
}

/* Keep in step with FRAMED_QUERY in DeviceFrame.tsx. */
@media (width < 700px) {
  main {
    padding: 0;
  }
  .phone {
    width: 100vw;
    height: 100dvh;
    border-radius: 0;
    box-shadow: none;
  }
  .panel,
  .phone::before,
  .phone::after,
  .phone ~ .phone {
    display: none;
  }
}
