- prompt: Which loss is most worth insuring against?
  options:
  - A frequent one that costs very little
  - A rare one that would ruin you
  - One that your savings easily cover
  - One that has already happened
  correctIndex: 1
  explanation: Insurance is best used for what you could not pay for yourself.
- prompt: A covered repair costs 9,000. The excess is 1,000 and the limit is 50,000. What does the insurer pay?
  options:
  - 9,000
  - 1,000
  - 49,000
  - 8,000
  correctIndex: 3
  explanation: 'You pay the first part yourself: 9,000 − 1,000 = 8,000.'
- prompt: Who has the greatest need for life insurance?
  options:
  - A student with no dependants
  - A child at primary school
  - A retired man who supports nobody
  - A parent whose wage feeds three children
  correctIndex: 3
  explanation: Its purpose is to replace income that other people rely on.
- prompt: A health policy has a waiting period of 90 days. You fall ill on day 30. What is likely?
  options:
  - A third of the bill is covered
  - The treatment is not covered
  - The whole bill is covered
  - Your premiums are all returned
  correctIndex: 1
  explanation: Cover for illness begins only when the waiting period has ended.
- prompt: Why keep a list of your accounts where a trusted person can find it?
  options:
  - So the accounts earn more interest
  - So that person can use your PIN
  - So your family can claim the money if you die
  - So you need no insurance
  correctIndex: 2
  explanation: Money that nobody knows about may never be collected.
