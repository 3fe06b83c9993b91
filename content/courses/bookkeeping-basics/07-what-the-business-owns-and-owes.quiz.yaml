- prompt: Assets are 14,000 and liabilities are 5,000. What is the equity?
  options:
  - 19,000
  - 9,000
  - 14,000
  - 5,000
  correctIndex: 1
  explanation: 'Equity is what remains after debts: 14,000 − 5,000 = 9,000.'
- prompt: Which of these is an asset of a shop?
  options:
  - Money that a customer owes it
  - Money it owes a wholesaler
  - The room that it rents
  - Its unpaid power bill
  correctIndex: 0
  explanation: The shop has a right to receive that money, so the debt has value.
- prompt: A trader borrows 2,000 and keeps it in the cash box. What happens to equity?
  options:
  - It rises by 2,000
  - It falls by 2,000
  - It rises by half the loan
  - It does not change
  correctIndex: 3
  explanation: Assets and liabilities rise by the same amount.
- prompt: Equity was 6,000. Profit is 2,000 and drawings are 3,000. What is equity now?
  options:
  - 8,000
  - 5,000
  - 11,000
  - 7,000
  correctIndex: 1
  explanation: 'Taking more than the profit shrinks the owner''s share: 6,000 + 2,000 − 3,000 = 5,000.'
- prompt: A tailor holds a deposit for a dress she has not started. Why is it a liability?
  options:
  - She owes the customer a dress or a refund
  - She has not yet banked the money
  - It is less than the full price
  - It counts as drawings
  correctIndex: 0
  explanation: Until the work is done, she has an obligation to the customer.
