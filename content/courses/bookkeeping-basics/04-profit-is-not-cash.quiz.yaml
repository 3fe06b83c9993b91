- prompt: Which event raises cash without raising profit?
  options:
  - Receiving a loan
  - Selling goods on credit
  - Paying the rent
  - Buying stock for cash
  correctIndex: 0
  explanation: Borrowed money enters the box, but it has not been earned and must be returned.
- prompt: Sales are 9,000, the goods sold cost 6,000 and expenses are 1,000. What is net profit?
  options:
  - 3,000
  - 8,000
  - 4,000
  - 2,000
  correctIndex: 3
  explanation: 'Both kinds of cost come off sales: 9,000 − 6,000 − 1,000 = 2,000.'
- prompt: A profitable shop is short of cash. What is a likely cause?
  options:
  - Its supplier allows late payment
  - It has just taken a loan
  - It has sold off its old stock
  - Many of its customers have not yet paid
  correctIndex: 3
  explanation: Credit sales count towards profit before any money arrives.
- prompt: A chair is delivered in March and paid for in April. When does the sale count towards profit?
  options:
  - In March
  - In April
  - Half in each month
  - At the year's end
  correctIndex: 0
  explanation: A sale counts when the customer gets the goods. April sees only the cash.
- prompt: An owner takes 500 for a family wedding. What is the effect?
  options:
  - Profit falls and cash is unchanged
  - Both cash and profit fall
  - Cash falls and profit is unchanged
  - Neither cash nor profit changes
  correctIndex: 2
  explanation: Drawings use the money of the business but are not a cost of running it.
