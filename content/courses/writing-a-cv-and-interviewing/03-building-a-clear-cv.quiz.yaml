- prompt: Which job should come first in your experience section?
  options:
  - The earliest one
  - The most recent one
  - The one that lasted longest
  - The one with the best pay
  correctIndex: 1
  explanation: Employers expect to see first what you are doing now or did last.
- prompt: Which detail should be left off a CV?
  options:
  - Your phone number
  - The languages that you speak
  - Your bank account number
  - The town where you live
  correctIndex: 2
  explanation: It does not help anyone to judge you, and it could be misused.
- prompt: Who would be the best referee for a school leaver?
  options:
  - Her mother
  - A politician who has never met her
  - A teacher who supervised her project
  - Her closest friend from her class at school
  correctIndex: 2
  explanation: A referee should know your work and be able to speak independently.
- prompt: Why send a CV as a PDF?
  options:
  - It corrects spelling errors
  - Its layout stays the same on any device
  - It is easier for employers to edit
  - It hides gaps in your experience
  correctIndex: 1
  explanation: Other formats may shift or break when they are opened elsewhere.
- prompt: A new graduate has a relevant diploma and very little work experience. What should follow her profile?
  options:
  - Her referees
  - Her hobbies
  - Her family details
  - Her education
  correctIndex: 3
  explanation: The strongest evidence should be where it will be seen first.
