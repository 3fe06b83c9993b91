.chatbot {
  width: 100%;
  max-width: 42rem;
  border: 1px solid var(--border);
  border-radius: var(--radius);
  background: var(--surface);
  color: var(--text);
  font-size: 1rem;
  line-height: 1.45;
  text-align: start;
  --focus: var(--text);
}

.chatbot-title {
  display: flex;
  align-items: center;
  gap: 0.7rem;
  padding: 0.9rem 1rem;
  border-bottom: 1px solid var(--border);
  font-weight: 700;
}

.chatbot-pairs,
.chatbot-conversation {
  padding: 1rem;
}
.chatbot-pairs dt {
  font-weight: 700;
}
.chatbot-pairs dd {
  margin-bottom: 1rem;
  white-space: pre-line;
}

.chatbot-log {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 0.6rem;
  max-height: 22rem;
  overflow-y: auto;
}

.chatbot-log p {
  max-width: 88%;
  padding: 0.65rem 0.95rem;
  border-radius: calc(var(--radius) * 0.75);
  white-space: pre-line;
}

.chatbot-log .chatbot-match {
margin-bottom: -0.35rem;
padding: 0 0.25rem;
color: var(--muted);
font-size: 0.82rem;
}

.chatbot-answer {
  align-self: flex-start;
  border: 1px solid var(--border);
  background: var(--background);
}

.chatbot-question {
  align-self: flex-end;
  background: var(--accent);
  color: var(--on-accent);
}

.chatbot-suggestions {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
  margin: 1rem 0;
}

.chatbot input,
.chatbot button {
  min-height: 2.75rem;
  border-radius: var(--control-radius);
  font: inherit;
}

.chatbot button {
  cursor: pointer;
}

.chatbot .chatbot-suggestion {
  padding: 0.4rem 1rem;
  border: 1px solid;
  background: none;
  color: var(--accent-text);
  font-size: 0.93rem;
  text-align: start;
}

.chatbot form {
  display: flex;
  gap: 0.5rem;
}

.chatbot input {
  flex: 1;
  min-width: 0;
  padding: 0.75rem 1rem;
  border: 1px solid var(--muted);
  background: var(--background);
  color: inherit;
}

.chatbot input::placeholder {
  color: var(--muted);
}

.chatbot-send {
  width: 3rem;
  padding: 0.75rem;
  border: 0;
  background: var(--accent);
}

.chatbot-send svg {
  display: block;
  fill: none;
  stroke: var(--on-accent);
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2.2;
}
