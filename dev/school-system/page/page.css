* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: #f3f5f9;
  color: #121b2b;
  font:
    15px/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header,
main,
[role='status'] {
  padding: 16px max(16px, 50% - 560px);
}
header {
  background: #17365f;
  color: #fff;
}
[role='status'] {
  background: #fdf2d6;
  color: #7a5200;
}
main {
  display: grid;
  gap: 24px;
  grid-template-columns: repeat(auto-fit, minmax(min(420px, 100%), 1fr));
}
h1 {
  font-size: 22px;
}
h2 {
  font-size: 17px;
}
h3 {
  font-size: 15px;
}
.card {
  margin-top: 12px;
  padding: 12px 16px;
  border: 1px solid #dfe5ee;
  border-radius: 12px;
  background: #fff;
}
.quiet,
small,
label {
  color: #566377;
  font-size: 13px;
  font-weight: 400;
}
form {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 8px;
}
form h3,
form p {
  width: 100%;
}
label {
  flex: 1 1 120px;
}
label.wide {
  flex-basis: 70%;
}
button,
input,
select {
  height: 38px;
  padding: 0 12px;
  border: 1px solid #8793a5;
  border-radius: 8px;
  background: #fff;
  color: #121b2b;
  font:
    15px system-ui,
    sans-serif;
}
input,
select {
  width: 100%;
}
button {
  color: #17365f;
  font-weight: 600;
  cursor: pointer;
}
button[aria-pressed='true'] {
  background: #17365f;
  color: #fff;
}
