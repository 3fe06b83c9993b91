@import '../base.css';
@import '../chatbot.css';

html {
  --font: 'Iowan Old Style', 'Palatino Linotype', 'Noto Serif', Georgia, serif;
  --radius: 0.375rem;
  --control-radius: 0.2rem;
}

body {
  border-top: 0.4rem solid var(--accent);
}

.site-header {
  flex-direction: column;
  gap: 1rem;
  padding-top: 1.75rem;
  padding-bottom: 0;
  text-align: center;
}

.brand {
  font-size: clamp(1.6rem, 4vw, 2.1rem);
  font-weight: 400;
}
.brand .monogram {
  display: none;
}

nav {
  justify-content: center;
  gap: 0 1.75rem;
  width: 100%;
  border-top: 3px double var(--muted);
  border-bottom: 1px solid var(--border);
}

nav a,
.button,
.site-footer {
  font-size: 0.82rem;
  letter-spacing: 0.12em;
  line-height: 2;
  text-transform: uppercase;
}

nav a[aria-current] {
  box-shadow: 0 2px var(--accent-text);
}

h1,
h2 {
  font-weight: 400;
  letter-spacing: -0.02em;
}
h2 {
  color: var(--accent-text);
}
[dir='ltr'] h2 {
  font-style: italic;
}

section {
  margin: 0 var(--gutter);
  padding-right: 0;
  padding-left: 0;
}
section + section {
  border-top: 1px solid var(--border);
}

.hero {
  justify-items: center;
  text-align: center;
}
.hero h1 {
  max-width: 50rem;
}

.hero h1::after {
  content: '';
  display: block;
  width: 3.5rem;
  margin: 1.5rem auto 0.25rem;
  border-top: 4px double var(--accent-text);
}

.hero .buttons {
  justify-content: center;
}
.hero .list {
  width: 100%;
  max-width: 42rem;
  text-align: start;
}
.hero .gallery {
  width: 100%;
}

.gallery img {
  padding: 0.55rem;
  border: 1px solid var(--border);
  background: var(--surface);
  box-shadow: 0 1.25rem 2rem -1.25rem rgba(60, 40, 10, 0.4);
}

.list li {
  padding: 0.6rem 0;
}
.list li + li {
  border: 0;
}
.list li:not(.pair)::before {
  border-radius: 0;
  transform: rotate(45deg) scale(0.8);
}

/* A dotted leader between the label and its value. */
.list .pair::after {
  content: '';
  flex: 1;
  border-bottom: 1px dotted var(--muted);
}
.list strong {
  order: 1;
}

.button {
  border-width: 1px;
}

.site-footer {
  margin: 0 var(--gutter);
  padding: 2rem 0;
  border-top: 3px double var(--muted);
  text-align: center;
}
