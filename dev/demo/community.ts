import type { ApiSchema } from '../../src/api/apiTypes';

export const DEMO_PROFILES = {
  DemoMathsTutor: {
    role: 'instructor',
    subjects: ['Mathematics', 'Physics'],
    bio: 'I help with algebra and mechanics, one worked example at a time.',
  },
  DemoCodeCoach: {
    role: 'instructor',
    subjects: ['Computer science', 'Mathematics'],
    bio: 'Learn programming with only a phone and a notebook.',
  },
  DemoBookkeeper: {
    role: 'instructor',
    subjects: ['Accounting', 'Marketing'],
    bio: 'Records, pricing and stock control for small shops.',
  },
  DemoStudent: { role: 'student', bio: 'Preparing for my final exams.' },
  DemoTrader: { bio: 'I sell rice, beans and cooking oil.' },
} satisfies Record<string, Omit<ApiSchema<'MemberCreate'>, 'nickname'>>;

interface DemoPost {
  nickname: keyof typeof DEMO_PROFILES;
  body: string;
}

interface DemoTopic extends DemoPost {
  title: string;
  replies: DemoPost[];
}

export const DEMO_TOPICS: DemoTopic[] = [
  {
    nickname: 'DemoCodeCoach',
    title: 'Learning to code without a laptop',
    body: 'Trace short programs on paper first. Write down every variable after each line, then compare with the lesson.',
    replies: [],
  },
  {
    nickname: 'DemoTrader',
    title: 'How do you price goods when costs keep changing?',
    body: 'My supplier has raised the price of rice twice this month. Should I reprice the bags that I already have?',
    replies: [
      {
        nickname: 'DemoBookkeeper',
        body: 'Price from what the next bag will cost you. Otherwise you sell out and cannot afford to restock.',
      },
      { nickname: 'DemoTrader', body: 'That explains last month. Thank you!' },
    ],
  },
  {
    nickname: 'DemoStudent',
    title: 'Three weeks to my maths exam. Where do I start?',
    body: 'I am fine with statistics, but quadratic equations confuse me.',
    replies: [
      {
        nickname: 'DemoMathsTutor',
        body: 'Do one past paper against the clock today. Spend the first week on the three topics where you lost the most marks.',
      },
      {
        nickname: 'DemoCodeCoach',
        body: 'Twenty minutes every day beats three hours on Sunday.',
      },
    ],
  },
];
