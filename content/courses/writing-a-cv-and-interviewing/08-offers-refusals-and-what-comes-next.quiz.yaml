- prompt: A job pays 7,000 gross. Deductions are 500, and fares are 40 on each of 25 days. What is left?
  options:
  - 6,500
  - 6,000
  - 5,500
  - 6,460
  correctIndex: 2
  explanation: 'Take off both the deductions and the month''s fares: 7,000 − 500 − 1,000 = 5,500.'
- prompt: When is the best moment to ask for higher pay?
  options:
  - In the first line of your cover letter
  - After the offer, before accepting
  - As the interview begins
  - On your first day at work
  correctIndex: 1
  explanation: The employer has chosen you, and the terms are still open.
- prompt: You have had six interviews and no offers. What most needs attention?
  options:
  - How you answer questions
  - The layout of your CV
  - The subject line of your emails
  - The number of adverts that you read
  correctIndex: 0
  explanation: Your applications are winning interviews, so the difficulty comes after that.
- prompt: When is it safe to resign from your present job?
  options:
  - When you hold a written offer with a start date
  - When the interview has gone well
  - When your referees are contacted
  - When a friend there says it is certain
  correctIndex: 0
  explanation: Until the offer is confirmed, you could be left with neither job.
- prompt: Which is the strongest reason to give when asking for more pay?
  options:
  - My rent has just gone up
  - My cousin earns more than this
  - I can already do the stock work that you need
  - I will be unhappy otherwise
  correctIndex: 2
  explanation: It points to the value that the employer will receive.
