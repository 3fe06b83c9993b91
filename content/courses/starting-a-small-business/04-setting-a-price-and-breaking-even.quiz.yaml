- prompt: A basket sells for 90 and its materials cost 60. Fixed costs are 1,800. How many must be sold to break even?
  options:
  - '60'
  - '20'
  - '30'
  - '12'
  correctIndex: 0
  explanation: Each contributes 30, and 1,800 ÷ 30 = 60.
- prompt: Your rent goes up and nothing else changes. What happens?
  options:
  - Each item contributes less
  - Your variable cost per item rises
  - You must sell more to break even
  - Your margin of safety grows
  correctIndex: 2
  explanation: There are more fixed costs to cover with the same contribution from each sale.
- prompt: You break even at 100 items, and each contributes 15. What is the profit on 120 items?
  options:
  - 1,800
  - '300'
  - 1,500
  - '20'
  correctIndex: 1
  explanation: 'Only the sales beyond break-even make profit: 20 × 15 = 300.'
- prompt: An item sells for 25 and has a variable cost of 28. What does selling more do?
  options:
  - Makes the loss larger
  - Brings break-even closer
  - Covers the fixed costs slowly
  - Makes no difference
  correctIndex: 0
  explanation: Every sale loses 3 before any fixed cost is paid.
- prompt: A price falls from 100 to 90 while the variable cost stays at 80. How must sales change to keep the same profit?
  options:
  - They must rise by a tenth
  - They must rise by half
  - They can stay the same
  - They must double
  correctIndex: 3
  explanation: The contribution has fallen from 20 to 10, so twice as many sales are needed.
