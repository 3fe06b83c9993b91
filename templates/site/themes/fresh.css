@import '../base.css';
@import '../chatbot.css';

html {
  --font: -apple-system, 'Segoe UI', Roboto, 'Noto Sans', sans-serif;
  --radius: 1.5rem;
  --control-radius: 1.75rem;
}

h1,
h2,
.brand {
  font-weight: 800;
  letter-spacing: -0.03em;
}

nav a {
  padding: 0.6rem 1rem;
  border-radius: var(--control-radius);
}
nav a[aria-current] {
  background: var(--surface);
}

.list {
  padding: 0.4rem 1.35rem;
  border-radius: var(--radius);
  background: var(--surface);
  color: var(--text);
}

.hero {
  --focus: var(--on-accent);
  --inset: 0.625rem;
  margin: 0 var(--inset);
  padding: 2.75rem max(1.4rem, calc(var(--gutter) - var(--inset)));
  border-radius: 2rem;
  background:
    radial-gradient(
      circle at 100% 0,
      var(--accent-shade) 22%,
      transparent 22.1%
    ),
    radial-gradient(
      circle at 88% 125%,
      var(--accent-shade) 30%,
      transparent 30.1%
    ),
    var(--accent);
  color: var(--on-accent);
}

.hero > p {
  color: inherit;
}
.hero .button {
  color: var(--on-accent);
}
.hero .button:first-child {
  border-color: var(--on-accent);
  background: var(--on-accent);
  color: var(--accent);
}
.hero:last-child {
  margin-bottom: 2rem;
}

.site-footer {
  border: 0;
  background: var(--surface);
  font-weight: 600;
}

@media (min-width: 52rem) {
  .hero {
    --inset: 1.25rem;
    padding-top: 4rem;
    padding-bottom: 4rem;
    border-radius: 2.5rem;
  }
  .home .hero:not(.split) {
    padding-top: 7.5rem;
    padding-bottom: 7.5rem;
  }
  .hero h1,
  .hero .list {
    max-width: 48rem;
  }
}
