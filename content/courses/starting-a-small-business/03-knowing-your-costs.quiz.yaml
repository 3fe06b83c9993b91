- prompt: Which is a variable cost for a baker?
  options:
  - Monthly rent
  - A yearly licence
  - Flour
  - The shop sign
  correctIndex: 2
  explanation: More loaves need more flour, while the other costs stay the same.
- prompt: A batch costs 360 and makes 40 cakes, but 4 cannot be sold. What does each saleable cake cost?
  options:
  - '9'
  - '10'
  - '12'
  - '90'
  correctIndex: 1
  explanation: 'The good cakes must carry the whole cost: 360 ÷ 36 = 10.'
- prompt: Sales double while rent stays the same. What happens to the rent carried by each item?
  options:
  - It halves
  - It doubles
  - It stays the same
  - It falls to zero
  correctIndex: 0
  explanation: The same amount is shared among twice as many items.
- prompt: The variable cost is 12 an item, fixed costs are 2,000 and you sell 250 items. What is the full cost of one?
  options:
  - '8'
  - '20'
  - '12'
  - '32'
  correctIndex: 1
  explanation: 'Add the share of fixed costs to the variable cost: 12 + 2,000 ÷ 250 = 20.'
- prompt: Why include pay for your own time when planning?
  options:
  - To make the start-up costs smaller
  - To lower the price of materials
  - To see if the business is really worth your hours
  - To avoid having to keep records
  correctIndex: 2
  explanation: A business that works only when you are unpaid is weaker than it looks.
