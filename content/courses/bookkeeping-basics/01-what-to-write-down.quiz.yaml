- prompt: Which event should a baker record as a transaction?
  options:
  - Asking the price of a new oven
  - Planning next week's cakes
  - Hearing of a new rival
  - Taking flour that she will pay for later
  correctIndex: 3
  explanation: The baker now has flour and owes money for it, even though no cash has moved.
- prompt: A grocer takes rice from her shelf for the family dinner. How is it recorded?
  options:
  - As a sale
  - As drawings
  - As capital
  - As a shop expense
  correctIndex: 1
  explanation: Goods taken for personal use are drawings, just as cash would be.
- prompt: A box holds 500. Cash sales bring 800, transport costs 100 and the owner takes 250. What should be left?
  options:
  - 1,200
  - '450'
  - '950'
  - 1,050
  correctIndex: 2
  explanation: 'Drawings leave the box too: 500 + 800 − 100 − 250 = 950.'
- prompt: You pay a porter who gives no receipt. What should you do?
  options:
  - Leave it out of the records
  - Add it to tomorrow's rent
  - Write your own dated note
  - Call it drawings
  correctIndex: 2
  explanation: It is a real business cost, and a note made that day is the best proof available.
- prompt: A tailor puts savings into her business. Why is this not a sale?
  options:
  - The money has not been spent yet
  - No customer bought anything
  - It was paid in cash
  - It has no printed receipt
  correctIndex: 1
  explanation: Money from the owner is capital. Counting it as sales would make trade look better than it is.
