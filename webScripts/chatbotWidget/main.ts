/** Turns each question list of templates/site/chatbot.mustache into a conversation. */
import { createResponder, type QuestionPair, type Reply } from './responder';

function getElement<Type extends HTMLElement>(
  root: HTMLElement,
  selector: string,
): Type {
  const element = root.querySelector<Type>(selector);
  if (!element) {
    throw new Error(`No element matches selector "${selector}"`);
  }
  return element;
}

function readPairs(pairList: HTMLElement): QuestionPair[] {
  return [...pairList.querySelectorAll('dt')].map(term => ({
    q: term.textContent ?? '',
    a: term.nextElementSibling?.textContent ?? '',
  }));
}

function appendText(
  parent: HTMLElement,
  tagName: 'p' | 'button',
  className: string,
  text: string,
): HTMLElement {
  const element = document.createElement(tagName);
  element.className = className;
  element.dir = 'auto';
  element.textContent = text;
  return parent.appendChild(element);
}

function startChatbot(root: HTMLElement): void {
  const pairList = getElement(root, '.chatbot-pairs');
  const log = getElement(root, '.chatbot-log');
  const suggestionList = getElement(root, '.chatbot-suggestions');
  const input = getElement<HTMLInputElement>(root, 'input');
  const { greeting = '', closing = '', fallback = '' } = root.dataset;
  const getReply = createResponder(readPairs(pairList), {
    greeting,
    closing,
    fallback,
  });

  function showReply({ text, matchedQuestion, suggestions }: Reply): void {
    if (matchedQuestion) {
      appendText(log, 'p', 'chatbot-match', matchedQuestion);
    }
    appendText(log, 'p', 'chatbot-answer', text);
    suggestionList.textContent = '';
    for (const question of suggestions) {
      appendText(
        suggestionList,
        'button',
        'chatbot-suggestion',
        question,
      ).onclick = () => {
        // The focused button is about to be removed.
        log.focus({ preventScroll: true });
        askQuestion(question);
      };
    }
  }

  function askQuestion(question: string): void {
    const bubble = appendText(log, 'p', 'chatbot-question', question);
    showReply(getReply(question));
    log.scrollTop = bubble.offsetTop;
  }

  getElement(root, 'form').onsubmit = event => {
    event.preventDefault();
    const question = input.value.trim();
    input.value = '';
    if (question !== '') {
      askQuestion(question);
    }
  };

  showReply(getReply(''));
  pairList.hidden = true;
  getElement(root, '.chatbot-conversation').hidden = false;
}

document.querySelectorAll<HTMLElement>('.chatbot').forEach(startChatbot);
