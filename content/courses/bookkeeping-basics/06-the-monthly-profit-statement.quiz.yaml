- prompt: A freezer costs 12,000 and will be worthless after 48 months. What is the monthly depreciation?
  options:
  - 1,000
  - '250'
  - 3,000
  - '480'
  correctIndex: 1
  explanation: 'The cost is spread over its life: 12,000 ÷ 48 = 250.'
- prompt: In January you pay 6,000 for six months of rent. What is January's rent expense?
  options:
  - 6,000
  - '500'
  - 1,000
  - 3,000
  correctIndex: 2
  explanation: 'January uses one month of the six: 6,000 ÷ 6 = 1,000.'
- prompt: Which belongs in this month's sales?
  options:
  - Goods delivered today but not paid for
  - Payment of last month's debt
  - A loan from a relative
  - Savings added by the owner
  correctIndex: 0
  explanation: A credit sale is earned now. The others bring cash without being new sales.
- prompt: Sales are 8,000 and net profit is 2,000. What is the net margin?
  options:
  - 40 per cent
  - 75 per cent
  - 20 per cent
  - 25 per cent
  correctIndex: 3
  explanation: 'Divide profit by sales: 2,000 ÷ 8,000 × 100 = 25.'
- prompt: Sales and gross margin are steady, but net margin has fallen. Where should you look?
  options:
  - The supplier's price for stock
  - Your selling prices
  - Rent, wages and power
  - The owner's drawings
  correctIndex: 2
  explanation: Only running expenses lie between gross profit and net profit.
