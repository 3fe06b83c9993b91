- prompt: What is reliable proof that you have been paid?
  options:
  - The buyer sends a screenshot
  - A text with the bank's name arrives
  - The payment shows in your own account
  - The buyer's rider says that he saw it sent
  correctIndex: 2
  explanation: Pictures and messages can be forged, so check the account itself.
- prompt: A buyer says that you must scan a code and enter your PIN to receive money. What would that do?
  options:
  - Confirm your identity to him
  - Speed up his payment
  - Remove the transfer fee
  - Send money out of your account
  correctIndex: 3
  explanation: A PIN approves payments from you and is not needed for money to arrive.
- prompt: A stranger really has sent you too much and wants a refund to a different number. What is safest?
  options:
  - Send the difference at once
  - Send half and keep half
  - Send extra goods in its place
  - Ask the provider to reverse the payment
  correctIndex: 3
  explanation: If you refund separately and the first payment is then reversed, you lose both amounts.
- prompt: A cake made to order sells for 900, and its ingredients cost 400. What is the smallest deposit that covers your spending?
  options:
  - '400'
  - '90'
  - '500'
  - '900'
  correctIndex: 0
  explanation: That amount repays the ingredients if the buyer never returns.
- prompt: A marketplace buyer suggests paying outside the site to avoid fees. What do you lose?
  options:
  - The right to set your price
  - The site's payment protection
  - The photos in your listing
  - The need to deliver
  correctIndex: 1
  explanation: The marketplace can help only with payments that pass through it.
