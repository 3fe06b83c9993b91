- prompt: Opening stock is 2,000, purchases are 6,000 and closing stock is 3,000. What is the cost of goods sold?
  options:
  - 7,000
  - 6,000
  - 11,000
  - 5,000
  correctIndex: 3
  explanation: 'Take away what is still on the shelf: 2,000 + 6,000 − 3,000 = 5,000.'
- prompt: Which of these is stock for a carpenter?
  options:
  - A saw
  - The workshop bench
  - A delivery handcart
  - Timber for chairs
  correctIndex: 3
  explanation: The timber will become goods for sale. The other things are kept and used.
- prompt: You hold 10 good shirts that cost 200 each and sell for 300 each. What is their stock value?
  options:
  - 3,000
  - 2,000
  - 1,000
  - 2,500
  correctIndex: 1
  explanation: 'Stock is valued at cost: 10 × 200 = 2,000.'
- prompt: Why count the shelf before reading the stock card?
  options:
  - So the expected number cannot influence you
  - So the card needs no more updating
  - So prices can be raised
  - So the count takes less time
  correctIndex: 0
  explanation: People tend to see the number they expect, so an independent count finds more errors.
- prompt: Some tins are stolen before the stocktake. What happens to the calculated cost of goods sold?
  options:
  - It goes up
  - It goes down
  - It does not change
  - It becomes zero
  correctIndex: 0
  explanation: Closing stock is smaller, so less is subtracted and the cost is higher.
