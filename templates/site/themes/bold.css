@import '../base.css';
@import '../chatbot.css';

html {
  --font: 'Helvetica Neue', Roboto, Arial, sans-serif;
  --radius: 0.125rem;
  --control-radius: 0;
  color-scheme: dark;
}

h1,
h2,
.brand {
  font-weight: 900;
  letter-spacing: -0.035em;
  text-transform: uppercase;
}

h1 {
  line-height: 1;
}
.home .hero:not(.split) h1 {
  font-size: clamp(2.3rem, 9vw, 6.25rem);
}

h1::before,
h2::before {
  content: '';
  display: block;
  width: 1.3em;
  height: 0.16em;
  margin-bottom: 0.45em;
  background: var(--accent-text);
}

.site-header {
  border-bottom: 1px solid var(--border);
}

nav {
  gap: 0 1.75rem;
}

nav a,
.button,
.site-footer {
  font-size: 0.85rem;
  font-weight: 700;
  letter-spacing: 0.09em;
  line-height: 2;
  text-transform: uppercase;
}

nav a[aria-current] {
  box-shadow: inset 0 -3px var(--accent-text);
  color: var(--text);
}

.hero {
  position: relative;
  z-index: 0;
  padding-top: clamp(3.25rem, 8vw, 6rem);
  padding-bottom: clamp(3.25rem, 8vw, 6rem);
}

.hero::after {
  content: '';
  position: absolute;
  z-index: -1;
  inset: 0;
  background: radial-gradient(
    ellipse at 100% 0,
    var(--accent),
    transparent 70%
  );
  opacity: 0.32;
}

section + section {
  border-top: 1px solid var(--border);
}

.gallery {
  padding: 0 0.6rem 0.6rem 0;
  gap: 1.5rem;
}
.gallery img {
  box-shadow: 0.6rem 0.6rem var(--accent);
}

.list {
  border-top: 2px solid var(--text);
  border-bottom: 1px solid var(--border);
  font-size: 1.15rem;
}
