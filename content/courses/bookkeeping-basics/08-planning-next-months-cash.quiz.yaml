- prompt: Which item is left out of a cash forecast?
  options:
  - Depreciation
  - Drawings
  - Loan repayments
  - A yearly licence
  correctIndex: 0
  explanation: Depreciation is an expense, but no money leaves the business for it.
- prompt: You will deliver desks in May and be paid in July. Where does the money go in the forecast?
  options:
  - In May
  - In June
  - Across all three months
  - In July
  correctIndex: 3
  explanation: A forecast follows the date on which cash really moves.
- prompt: A month opens with 1,500. You expect 4,000 in and 6,000 out. How much more is needed just to pay the bills?
  options:
  - 2,000
  - 1,500
  - '500'
  - 3,500
  correctIndex: 2
  explanation: 'The opening cash covers part of the gap: 6,000 − 4,000 − 1,500 = 500.'
- prompt: Your forecast shows cash falling every month for a year. What is the best response?
  options:
  - Take a short loan each month
  - Raise the sales estimates
  - Give customers longer to pay
  - Review prices, costs and drawings
  correctIndex: 3
  explanation: A steady fall is more than a timing problem, so the cause must be corrected.
- prompt: Which action eases a shortage expected next month?
  options:
  - Paying a supplier ahead of time
  - Asking for deposits on orders
  - Buying stock in larger lots
  - Offering more credit
  correctIndex: 1
  explanation: Deposits bring cash in earlier. The other actions send it out sooner or bring it in later.
