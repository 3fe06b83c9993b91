- prompt: The opening balance is 400, money in is 1,500 and money out is 700. What is the closing balance?
  options:
  - '800'
  - 1,900
  - 1,200
  - 2,600
  correctIndex: 2
  explanation: 'Start from the opening figure: 400 + 1,500 − 700 = 1,200.'
- prompt: Which of these stays out of today's cash book?
  options:
  - A sale to be paid next week
  - Cash taken for the owner's lunch
  - An old debt paid today
  - A market fee paid in coins
  correctIndex: 0
  explanation: The cash book records money only when it moves.
- prompt: The box holds more than the book says. What could explain it?
  options:
  - A bus fare was not recorded
  - Too much change was given
  - A cash sale was not written down
  - A coin was lost
  correctIndex: 2
  explanation: An unrecorded sale adds money to the box without raising the book's balance.
- prompt: You move 1,000 from the box to the business mobile account, with no fee. What happens to total business money?
  options:
  - It rises by 1,000
  - It stays the same
  - It falls by 1,000
  - It falls by 2,000
  correctIndex: 1
  explanation: One page shows money out and the other shows the same amount in.
- prompt: After a careful search, the box is still 40 short. What is the best entry?
  options:
  - A lower figure for the day's sales
  - A new opening balance
  - No entry at all
  - A line marked cash short
  correctIndex: 3
  explanation: An honest line keeps the other figures true and lets you notice a pattern.
