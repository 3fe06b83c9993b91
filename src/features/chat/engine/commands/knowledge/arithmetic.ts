import type { Command, CommandResult, CommandTurn } from '../command';
import type { Slots } from '../commandState';
import { findRecentCommand } from '../recentCommand';
import { parseCommandText } from '../text/commandText';
import { formatNumber } from '../text/formatting';
import { replaceNumberWords } from '../text/numberWords';

const FRACTION_DIGIT_COUNT = 6;
/** Each wording with its formula, applied in order. `#` stands for a number. */
const WORDINGS: [string, string][] = [
  [
    '[₦$£€₹]|\\bn(?=\\d)| (naira|dollars?|rupees?|cedis?|shillings?)\\b|\\b(the|sum of) ',
    '',
  ],
  [' ?(=|equals?( to)?|is|na|be)( what| how (much|many))?$', ''],
  [' ?(per ?cent(age)?|%)', '%'],
  ['(\\d) and (?:a |1 )?half', '$1.5'],
  ['(\\d+) (\\d+/\\d+)', '($1+$2)'],
  ['^% (?:increase|change|rise|profit) from # to #$', '($2-$1)/$1*100'],
  ['^% (?:decrease|drop|fall|loss) from # to #$', '($1-$2)/$1*100'],
  ['^# (?:is what% of|as a% of|is how many% of) #$', '$1/$2*100'],
  ['^# ?(?:out of|over|/) ?# (?:as a|as|in|to|is what)%$', '$1/$2*100'],
  ['^(?:what)?% (?:is|of) # (?:of|out of) #$', '$1/$2*100'],
  ['^(?:what)?% of # is #$', '$2/$1*100'],
  ['^(?:add )?#% (?:vat |tax |markup |profit )?to #$', '$2*(1+$1/100)'],
  ['^#% (?:off(?: of)?|discount (?:on|off?)) #$', '$2*(1-$1/100)'],
  ['^increase # by ', '$1+'],
  ['^(?:decrease|reduce) # by ', '$1-'],
  ['^(?:subtract|take|take away|remove|minus|deduct) # from #$', '$2-$1'],
  ['^# less than #$', '$2-$1'],
  ['^(?:multiply|product of) # (?:by|and|with) #$', '$1*$2'],
  [
    '^(?:divide|share|split) # (?:by|into|between|among) #(?: people)?$',
    '$1/$2',
  ],
  ['(?:square root|sqrt|√)(?: of)? ?(\\([^()]+\\)|\\d+/\\d+|#)', '($1)^0.5'],
  ['cube root of #', '($1)^(1/3)'],
  ['square of #', '($1)^2'],
  ['(\\d+/\\d+)(?= squared| cubed)', '($1)'],
  [' squared|²', '^2'],
  [' cubed|³', '^3'],
  ['(raised? )?to( power( of)?)|raised? to|power|\\*\\*', '^'],
  ['half of', '0.5*'],
  ['(a |1 )?quarter of', '0.25*'],
  ['(a |1 )?third of', '1/3*'],
  ['double|twice', '2*'],
  ['plus|added to|increased by', '+'],
  ['minus|take away|less|(decreased|reduced) by|[−–]', '-'],
  ['times|multipl(y|ied) by|[x×]', '*'],
  [' ?(divided? by|divide|over|÷) ?', ' / '],
  // A fraction is one divisor.
  [' / (\\d+/\\d+)', '/($1)'],
  // A percentage that is added or subtracted is a share of the amount before it.
  ['^(.+?)((?: ?[+-] ?[\\d.]+%)+)$', '($1)$2'],
  ['(?<=\\d(?![\\d.%]).*)([+-]) ?#%(?= ?[+-]|$)', '*(1$1$2/100)'],
  ['#%(?: (?:vat|tax|interest|tip))? (?:of|on)', '$1/100*'],
  ['#%(?! ?\\d)', '($1/100)'],
  ['(/ ?\\d+) of', '$1*'],
  ['([\\d)]) ?\\(', '$1*('],
];
const REWRITES = WORDINGS.map(([wording, formula]) => ({
  expression: new RegExp(
    wording.replace(/#/g, '((?:(?<![\\d)] ?)-)?\\d+(?:\\.\\d+)?)'),
    'g',
  ),
  formula,
}));
const LIST_OPERATION =
  /^(?:the )?(add(?: up)?|(?:sum|total|average|mean) of) ([\d.]+(?:(?:,? and |, ?| to | )[\d.]+)+)(?: together)?$/;
const FORMULA = /^(?=.*[\d)] ?[-+*/^])[\d. ()+*/^-]+$/;
const ASKS_FOR_PERCENTAGE = /(^|\b(what|as|as a|in|to|many) )(%|per ?cent)/;
/** A score, a date, a span of years, a phone number or a lone percentage. */
const NOT_A_SUM =
  /^(24\/7|9\/11|50[/-]50|1?\d\/10|\d-\d)$|^\d+([/-]\d+){2,}$|^(19|20)\d\d[/-](19|20)\d\d$|^0\d[\d -]+$|^\+[\d -]+$|^\d+ ?(%|percent)$|^\(\d+\) ?[\d -]+$/;

function createFormula(text: string): string {
  const [, operation, list] = LIST_OPERATION.exec(text) ?? [];
  const terms = list?.match(/[\d.]+/g);
  if (operation && terms) {
    return `(${terms.join('+')})/${/average|mean/.test(operation) ? terms.length : 1}`;
  }
  return REWRITES.reduce(
    (result, { expression, formula }) => result.replace(expression, formula),
    text,
  );
}

function evaluateFormula(formula: string): number | undefined {
  const { Parser }: typeof import('expr-eval-fork') = require('expr-eval-fork');
  try {
    return Parser.evaluate(formula);
  } catch {
    return undefined;
  }
}

function formatResult(value: number): string {
  if (Math.abs(value) >= 1e15) {
    return `about ${value.toExponential(FRACTION_DIGIT_COUNT).replace(/\.?0*e\+/, ' × 10^')}`;
  }
  const wholeDigitCount = Math.max(0, Math.ceil(Math.log10(Math.abs(value))));
  // Adding zero turns -0 into 0.
  const text = formatNumber(
    value + 0,
    Math.min(15, wholeDigitCount + FRACTION_DIGIT_COUNT),
  );
  return text === formatNumber(value + 0, Math.max(12, wholeDigitCount))
    ? text
    : `about ${text}`;
}

function calculateExpression(
  { expression = '' }: Slots,
  { content }: CommandTurn,
): CommandResult | undefined {
  const text = replaceNumberWords(
    parseCommandText(expression, content.lexicon).normalizedText,
  );
  const formula = createFormula(text);
  const value = FORMULA.test(formula) ? evaluateFormula(formula) : undefined;
  if (value === undefined) {
    return undefined;
  }
  return Number.isFinite(value)
    ? {
        replyId: 'arithmetic.result',
        nextSlots: { result: String(value) },
        values: {
          result:
            formatResult(value) + (ASKS_FOR_PERCENTAGE.test(text) ? '%' : ''),
        },
      }
    : { replyId: 'arithmetic.undefinedResult' };
}

/** Applies "times 3" to the previous result. */
function continueCalculation(
  { operation }: Slots,
  turn: CommandTurn,
): CommandResult | undefined {
  const previousResult = findRecentCommand(turn)?.request.slots.result;
  return previousResult
    ? calculateExpression(
        { expression: `${previousResult} ${operation}` },
        turn,
      )
    : undefined;
}

function calculateIfClear(
  slots: Slots,
  turn: CommandTurn,
): CommandResult | undefined {
  return NOT_A_SUM.test(slots.expression ?? '')
    ? undefined
    : calculateExpression(slots, turn);
}

export const arithmetic: Command = {
  kind: 'knowledge',
  handlers: {
    calculate: calculateExpression,
    calculateIfClear,
    continue: continueCalculation,
  },
};
