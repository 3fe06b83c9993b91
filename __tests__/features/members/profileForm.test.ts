import { profileFormSchema } from '../../../src/features/members/profileForm';

function parseInstructor(subjects: string) {
  return profileFormSchema.safeParse({
    nickname: 'Grace',
    role: 'instructor',
    bio: '',
    subjects,
  });
}

test.each([
  ['Maths, Physics', ['Maths', 'Physics']],
  [' Maths;Physics ,, ', ['Maths', 'Physics']],
  ['الرياضيات، الفيزياء', ['الرياضيات', 'الفيزياء']],
])('splits the subjects %j', (text, expected) => {
  expect(parseInstructor(text).data).toMatchObject({ subjects: expected });
});

test.each([
  ['no subject', ' , '],
  ['11 subjects', 'a,b,c,d,e,f,g,h,i,j,k'],
  ['a subject of 41 characters', 'a'.repeat(41)],
])('rejects an instructor with %s', (_description, text) => {
  expect(parseInstructor(text).error.issues[0].path).toEqual(['subjects']);
});
