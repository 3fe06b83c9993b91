- prompt: A trader sells goods for 9,000 in a month. Stock and stall costs are 6,500. What is her personal income?
  options:
  - 9,000
  - 6,500
  - 2,500
  - 15,500
  correctIndex: 2
  explanation: 'Only what remains after business costs is hers to spend: 9,000 − 6,500 = 2,500.'
- prompt: Which costs the most over a month of 30 days?
  options:
  - 150 on each of four Saturdays
  - 500 once a month
  - 4,800 once a year
  - 25 every day
  correctIndex: 3
  explanation: The daily payment comes to 750, against 600, 500 and 400 for the others.
- prompt: Why record spending on the same day?
  options:
  - Small payments are quickly forgotten
  - Prices may change overnight
  - It makes each purchase cheaper
  - Large payments are hard to remember later
  correctIndex: 0
  explanation: The little amounts that slip from memory can add up to a large sum.
- prompt: Which of these should not be counted as income?
  options:
  - Pay for weekend work
  - Rent from a lodger
  - A loan from a friend
  - A monthly gift from an aunt
  correctIndex: 2
  explanation: Borrowed money has to be returned, so it does not add to what you have.
- prompt: Your record shows that basic needs alone cost more than you earn. What does this suggest?
  options:
  - You need more income or support
  - You should cut out more treats
  - The record is not worth keeping
  - A loan each month will solve it
  correctIndex: 0
  explanation: Cutting wants cannot close a gap that exists without them.
