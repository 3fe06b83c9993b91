import { selectReply } from '../../replySelection';
import type { QuizQuestion } from '../chatTools';
import type { Command, CommandResult, CommandTurn } from '../command';
import { getCommandContent, type ReplyId } from '../commandContent';
import type { Slots } from '../commandState';
import { CHOICE_LETTERS } from '../questions';
import { repairSubject } from '../text/repairSubject';

const MAX_ROUND_LENGTH = 5;
const GOOD_SCORE_FRACTION = 0.8;
const SUGGESTED_SUBJECTS = [
  'Marketing',
  'Bookkeeping',
  'Python',
  'Databases',
  'Anything',
];
const ANY_SUBJECT =
  /^(any|every|some)( ?(thing|one|subject|topic))?$|^(all|random|whatever|you (choose|pick)|surprise me)$/i;

interface Round {
  questions: QuizQuestion[];
  startIndex: number;
  answeredCount: number;
  score: number;
}

function listQuestions(
  typedSubject: string,
  { tools: { courses }, content }: CommandTurn,
): QuizQuestion[] {
  if (ANY_SUBJECT.test(typedSubject)) {
    return courses.listQuizQuestions();
  }
  const subject = typedSubject.replace(
    /^(on|about|in) | (course|lessons?|questions)$/gi,
    '',
  );
  const questions = courses.listQuizQuestions(subject);
  const repairedSubject = repairSubject(subject, content.lexicon);
  return questions.length > 0 || !repairedSubject
    ? questions
    : courses.listQuizQuestions(repairedSubject);
}

function restoreRound(
  slots: Slots,
  questions: QuizQuestion[],
  { getRandom }: CommandTurn,
): Round {
  const startIndex =
    Number(slots.startIndex ?? Math.floor(getRandom() * questions.length)) %
    questions.length;
  return {
    questions: [
      ...questions.slice(startIndex),
      ...questions.slice(0, startIndex),
    ].slice(0, MAX_ROUND_LENGTH),
    startIndex,
    answeredCount: Number(slots.answeredCount ?? 0),
    score: Number(slots.score ?? 0),
  };
}

function endRound(
  replyId: ReplyId,
  { startIndex, answeredCount, score }: Round,
  feedback?: string,
): CommandResult {
  return {
    replyId,
    values: { feedback, score: String(score), total: String(answeredCount) },
    suggestions: ['Another round'],
    isRepeatable: true,
    nextSlots: {
      startIndex: String(startIndex + answeredCount),
      answeredCount: '0',
      score: '0',
      answer: '',
    },
  };
}

function continueRound(round: Round, feedback?: string): CommandResult {
  const { questions, startIndex, answeredCount, score } = round;
  const question = questions[answeredCount];
  if (!question) {
    return endRound(
      score >= answeredCount * GOOD_SCORE_FRACTION
        ? 'quiz.finishedWell'
        : 'quiz.finished',
      round,
      feedback,
    );
  }
  const optionLines = question.options.map(
    (option, index) => `${CHOICE_LETTERS[index]}. ${option}`,
  );
  return {
    replyId: feedback ? 'quiz.next' : 'quiz.first',
    values: {
      feedback,
      total: String(questions.length),
      question: [
        `Question ${answeredCount + 1}: ${question.prompt}\n`,
        ...optionLines,
      ].join('\n'),
    },
    suggestions: [...CHOICE_LETTERS.slice(0, optionLines.length), 'Stop'],
    question: {
      slotName: 'answer',
      answers: [
        ...question.options.map((label, index) => ({
          value: String(index),
          label,
        })),
        { value: 'stop', phraseName: 'stopQuiz' },
        { value: 'skip', phraseName: 'skipQuestion' },
      ],
    },
    nextSlots: {
      startIndex: String(startIndex),
      answeredCount: String(answeredCount),
      score: String(score),
    },
  };
}

function gradeAnswer(
  answer: string,
  question: QuizQuestion,
  round: Round,
  turn: CommandTurn,
): CommandResult {
  const { correctIndex, options, explanation, lessonId } = question;
  const isCorrect = answer === String(correctIndex);
  const missReplyId = answer === 'skip' ? 'quiz.skipped' : 'quiz.incorrect';
  const replyId = isCorrect ? 'quiz.correct' : missReplyId;
  const feedback = selectReply(turn, replyId, {
    replies: getCommandContent().replies[replyId].map(text => ({ text })),
    values: { explanation, answer: options[correctIndex] },
  });
  const lesson = isCorrect
    ? undefined
    : turn.tools.courses.findLesson(lessonId);
  const nextRound = {
    ...round,
    answeredCount: round.answeredCount + 1,
    score: round.score + Number(isCorrect),
  };
  return {
    ...continueRound(nextRound, feedback?.text),
    cards: lesson && [{ type: 'lesson', ...lesson }],
  };
}

function runQuiz(slots: Slots, turn: CommandTurn): CommandResult | undefined {
  const { subject, answer, wasSubjectUnknown } = slots;
  const questions = subject ? listQuestions(subject, turn) : [];
  if (questions.length === 0) {
    // After two misses the user has probably moved on.
    return wasSubjectUnknown
      ? undefined
      : {
          replyId: subject ? 'quiz.unknownSubject' : 'quiz.askSubject',
          values: { subject },
          suggestions: SUGGESTED_SUBJECTS,
          question: { slotName: 'subject', answers: 'text' },
          nextSlots: { wasSubjectUnknown: subject && 'yes' },
        };
  }
  const round = restoreRound(slots, questions, turn);
  const question = round.questions[round.answeredCount];
  if (answer === 'stop') {
    return endRound(
      round.answeredCount > 0 ? 'quiz.stopped' : 'quiz.stoppedAtStart',
      round,
    );
  }
  return answer && question
    ? gradeAnswer(answer, question, round, turn)
    : continueRound(round);
}

function runQuizIfTaught(
  slots: Slots,
  turn: CommandTurn,
): CommandResult | undefined {
  return slots.subject && listQuestions(slots.subject, turn).length > 0
    ? runQuiz(slots, turn)
    : undefined;
}

export const quiz: Command = {
  kind: 'command',
  handlers: { start: runQuiz, startIfTaught: runQuizIfTaught },
};
