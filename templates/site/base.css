/* Layout shared by every theme. The renderer sets the colour variables. */
*,
::before,
::after {
  box-sizing: border-box;
  margin: 0;
}

html {
  --gutter: max(1.25rem, calc(50vw - 34rem));
  -webkit-text-size-adjust: 100%;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: var(--background);
  color: var(--text);
  font: 1.0625rem/1.6 var(--font);
  overflow-wrap: anywhere;
}

main {
  flex: 1;
}

a {
  color: inherit;
  text-decoration: none;
}

:focus-visible {
  outline: 2px solid var(--focus, var(--text));
  outline-offset: 2px;
}

.site-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0.5rem 2rem;
  padding: 1rem var(--gutter);
}

.brand {
  display: flex;
  align-items: center;
  gap: 0.65rem;
  min-height: 2.75rem;
  font-size: 1.2rem;
  font-weight: 700;
  line-height: 1.2;
}

.monogram {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.25rem;
  height: 2.25rem;
  border-radius: var(--control-radius);
  background: var(--accent);
  color: var(--on-accent);
  font-size: 1.05rem;
  line-height: 1;
}

nav {
  display: flex;
  flex-wrap: wrap;
}

nav a {
  padding: 0.6rem 0;
  color: var(--muted);
  font-size: 0.97rem;
  font-weight: 600;
}

nav a:hover,
nav a[aria-current] {
  color: var(--accent-text);
}

section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 1.25rem 4rem;
  padding: 2.75rem var(--gutter);
}

h1,
h2 {
  line-height: 1.12;
  text-wrap: balance;
}
h1 {
  font-size: clamp(2.1rem, 6vw, 3.4rem);
}
.home h1 {
  font-size: clamp(2.4rem, 7vw, 4.5rem);
}
.home .split h1 {
  font-size: clamp(2.3rem, 4.6vw, 3.5rem);
}
h2 {
  font-size: clamp(1.65rem, 3.4vw, 2.3rem);
}

section > p {
  max-width: 42rem;
  color: var(--muted);
  white-space: pre-line;
}

.hero > h1 + p {
  font-size: clamp(1.125rem, 2vw, 1.3rem);
}

.list {
  padding: 0;
  list-style: none;
}

.list li {
  display: flex;
  align-items: baseline;
  gap: 0.8rem;
  padding: 0.85rem 0;
}

.list li + li {
  border-top: 1px solid var(--border);
}

.list li:not(.pair)::before {
  content: '';
  flex: none;
  width: 0.6em;
  height: 0.6em;
  border-radius: var(--control-radius);
  background: var(--accent-text);
}

.list .pair {
  flex-wrap: wrap;
  justify-content: space-between;
  row-gap: 0;
}

.list strong {
  color: var(--accent-text);
}

.gallery {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(15rem, 100%), 1fr));
  align-items: center;
  gap: 1rem;
}

.gallery img {
  max-width: 100%;
  max-height: 38rem;
  margin: auto;
  border-radius: var(--radius);
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 0.75rem;
  padding-top: 0.4rem;
}

.button {
  padding: 0.7rem 1.5rem;
  border: 2px solid;
  border-radius: var(--control-radius);
  color: var(--accent-text);
  font-size: 1rem;
  font-weight: 700;
  text-align: center;
}

.button:first-child {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}

.button:hover {
  text-decoration: underline;
  text-underline-offset: 0.25em;
}

.site-footer {
  padding: 2rem var(--gutter);
  border-top: 1px solid var(--border);
  color: var(--muted);
  font-size: 0.95rem;
}

@media (max-width: 30rem) {
  .button {
    flex: auto;
  }
}

@media (min-width: 52rem) {
  section {
    padding-top: 4.5rem;
    padding-bottom: 4.5rem;
  }

  /* The heading stands beside its content. */
  .titled {
    grid-template-columns: minmax(0, 2fr) minmax(0, 3fr);
  }
  .titled > * {
    grid-column: 2;
  }
  .titled > h2 {
    grid-area: 1 / 1 / span var(--row-count);
  }

  /* The image stands beside the rest, which two flexible rows centre vertically. */
  .split {
    --text-column: 1;
    --image-column: 2;
    grid-template: 1fr repeat(var(--row-count), auto) 1fr / repeat(
        2,
        minmax(0, 1fr)
      );
  }
  .split:nth-child(even) {
    --text-column: 2;
    --image-column: 1;
  }
  .split::before {
    content: '';
  }
  .split::before,
  .split > * {
    grid-column: var(--text-column);
  }
  .split > .gallery {
    grid-area: 1 / var(--image-column) / -1;
  }
}

/* Letter spacing breaks the joins of Arabic script. */
[dir='rtl'] body * {
  letter-spacing: 0 !important;
}
[dir='rtl'] h1,
[dir='rtl'] h2 {
  line-height: 1.4;
}
