/* The app's colours and shapes: see LOOK.md. */
:root {
  color-scheme: light dark;
  --ground: light-dark(#f4f1ec, #121616);
  --surface: light-dark(#ffffff, #1e2424);
  --text: light-dark(#1b2426, #eef1ef);
  --quiet: light-dark(#566164, #a9b4b3);
  --hairline: light-dark(#e2ded6, #323a3a);
  --outline: light-dark(#7c8688, #7f8b8b);
  --accent: light-dark(#0b5c66, #7ccfd6);
  --on-accent: light-dark(#ffffff, #04282d);
  --accent-soft: light-dark(#dcecec, #173a3e);
  --danger-soft: light-dark(#fbe4e1, #44201c);
  --radius: 12px;
  font:
    1.0625rem / 1.4 system-ui,
    sans-serif;
  background: var(--ground);
  color: var(--text);
}

* {
  box-sizing: border-box;
  margin: 0;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}
#root {
  display: flex;
  flex-direction: column;
  height: 100dvh;
}
h1,
h2 {
  font-size: 1.18rem;
  font-weight: 600;
}
ul,
ol {
  padding: 0;
  list-style: none;
}
a {
  color: var(--accent);
}
label {
  display: grid;
  gap: 4px;
  font-weight: 600;
}
button,
input,
textarea {
  min-height: 48px;
  padding: 8px 12px;
  border: 0;
  border-radius: var(--radius);
  font: inherit;
}
input,
textarea {
  width: 100%;
  border: 1px solid var(--outline);
  background: var(--surface);
  color: inherit;
  font-weight: 400;
  resize: vertical;
}
::placeholder {
  color: var(--quiet);
}
button {
  background: none;
  color: var(--accent);
  font-weight: 600;
  cursor: pointer;
}
button:hover {
  background: var(--accent-soft);
}
button.primary {
  padding-inline: 24px;
  background: var(--accent);
  color: var(--on-accent);
}
button:disabled,
button:active,
button[aria-busy="true"] {
  opacity: 0.6;
}
small,
time,
.quiet,
.preview {
  color: var(--quiet);
  font-size: 0.94rem;
}
.problem {
  padding: 12px;
  border-radius: var(--radius);
  background: var(--danger-soft);
}

.bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  padding: 8px 8px 8px 16px;
  border-bottom: 1px solid var(--hairline);
  h1 {
    flex: 1;
  }
}

.sign-in {
  width: min(100%, 420px);
  margin: 10vh auto;
  padding: 16px;
  &,
  form {
    display: grid;
    gap: 16px;
  }
  p {
    overflow-wrap: anywhere;
  }
}

.desk {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / 380px minmax(0, 1fr);
  min-height: 0;
}

.inbox {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  grid-auto-rows: max-content;
  gap: 12px;
  padding: 16px;
  overflow-y: auto;
  border-right: 1px solid var(--hairline);
  h2 {
    margin: 8px 4px -4px;
    font-size: 1rem;
  }
  ul {
    overflow: hidden;
    border-radius: var(--radius);
    background: var(--surface);
  }
  li + li {
    border-top: 1px solid var(--hairline);
  }
  a {
    display: grid;
    grid-template-columns: minmax(0, 1fr) auto;
    column-gap: 12px;
    align-items: baseline;
    padding: 12px 16px;
    color: inherit;
    text-decoration: none;
    outline-offset: -3px;
  }
  a:hover,
  a[aria-current="true"] {
    background: var(--accent-soft);
  }
  .address,
  .preview {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  .preview {
    grid-column: 1 / -1;
  }
  a[data-waiting="true"] .address {
    font-weight: 600;
  }
}

.thread {
  display: flex;
  flex-direction: column;
  gap: 12px;
  width: min(100%, 760px);
  margin-inline: auto;
  padding: 16px;
  overflow-y: auto;
}
.no-thread {
  align-items: center;
  justify-content: center;
  color: var(--quiet);
}
.thread-head {
  display: flex;
  flex: none;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 12px;
  min-height: 48px;
  h2 {
    overflow-wrap: anywhere;
  }
}
.back {
  display: none;
  flex-basis: 100%;
  padding-block: 12px;
}

/* Reversed, so that it opens at the newest message and stays there as more arrive. */
.messages {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  min-height: 160px;
  overflow-y: auto;
  ol {
    display: flex;
    flex-direction: column;
    gap: 8px;
  }
}
.bubble {
  display: grid;
  gap: 4px;
  align-self: flex-start;
  max-width: 85%;
  padding: 12px;
  border-radius: var(--radius);
  background: var(--surface);
  &[data-sender="agent"] {
    align-self: flex-end;
    background: var(--accent-soft);
  }
  p {
    white-space: pre-wrap;
    overflow-wrap: anywhere;
  }
}
.photo,
.photo img {
  height: 240px;
  max-width: 100%;
  object-fit: contain;
}
.reply {
  display: grid;
  gap: 8px;
}
.reply-actions {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

@media (width < 900px) {
  .desk {
    grid-template-columns: minmax(0, 1fr);
  }
  .desk[data-pane="thread"] .inbox,
  .no-thread {
    display: none;
  }
  .back {
    display: block;
  }
}
