- prompt: A new shop spends all its money on shelves and a sign, leaving nothing to buy stock. What did the owner forget?
  options:
  - Collateral
  - Start-up costs
  - Depreciation
  - Working capital
  correctIndex: 3
  explanation: A business needs money for daily trading as well as for getting ready.
- prompt: You borrow 5,000 and repay 600 a month for ten months. What does the loan cost you?
  options:
  - '600'
  - 6,000
  - 1,000
  - '500'
  correctIndex: 2
  explanation: 'Subtract what you received from what you repay: 10 × 600 − 5,000 = 1,000.'
- prompt: What do you give up by taking money from a partner?
  options:
  - A fixed payment every month
  - A share of profits and decisions
  - Your house, if sales are poor
  - The right to borrow later
  correctIndex: 1
  explanation: A partner becomes a part owner, and stays one after the early need has passed.
- prompt: Which month should you use to test whether repayments are affordable?
  options:
  - Your best month so far
  - A realistically poor month
  - A festival month
  - The month the loan money arrives
  correctIndex: 1
  explanation: Repayments are due even when trade is slow.
- prompt: An uncle hands you money for your business. What should you settle first?
  options:
  - Whether it is a gift, a loan or a share
  - Which supplier he likes best
  - What name goes on the sign
  - Whether he has more to give
  correctIndex: 0
  explanation: If each of you assumes something different, a quarrel is likely later.
