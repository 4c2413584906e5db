@font-face {
  font-family: Pretendard;
  src: url("../../assets/fonts/Pretendard-Regular.otf");
}
body {
  margin: 0;
  background: #e2e8f0;
  color: #0f172a;
  font:
    14px/1.45 Pretendard,
    sans-serif;
}
main {
  display: flex;
  flex-wrap: wrap;
  gap: 40px;
  align-items: center;
  justify-content: center;
  box-sizing: border-box;
  min-height: 100vh;
  padding: 16px;
}
iframe {
  width: 390px;
  height: clamp(560px, 100vh - 56px, 844px);
  border: 10px solid #0f172a;
  border-radius: 36px;
  background: white;
  box-shadow: 0 24px 48px #0f172a33;
}
aside {
  display: grid;
  gap: 12px;
  width: 380px;
}
header {
  display: flex;
  align-items: center;
  gap: 16px;
}
h1,
p {
  margin: 0;
}
section,
.source {
  padding: 14px 16px;
  border-radius: 14px;
  background: white;
}
.samples,
.recorded {
  background: #fef3c7;
  color: #78350f;
}
.fields {
  display: grid;
  gap: 8px;
}
label {
  display: grid;
  grid-template-columns: 110px 1fr;
  align-items: center;
  min-height: 32px;
}
button,
select,
input {
  box-sizing: border-box;
  min-width: 0;
  height: 32px;
  padding: 0 10px;
  border: 1px solid #cbd5e1;
  border-radius: 8px;
  background: white;
  color: inherit;
  font: inherit;
  accent-color: #1d4ed8;
}
[type="range"],
[type="checkbox"] {
  margin: 0;
  padding: 0;
}
[type="checkbox"] {
  width: 18px;
}
.handoffs {
  height: 140px;
  overflow-y: auto;
  color: #475569;
  overflow-wrap: anywhere;
  white-space: pre-line;
}
.handoffs b {
  color: #1d4ed8;
  text-transform: capitalize;
}

header a {
  margin-left: auto;
  color: #1d4ed8;
}
