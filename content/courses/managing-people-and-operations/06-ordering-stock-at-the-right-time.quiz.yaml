- prompt: A café uses 6 litres of oil a day, delivery takes 2 days and safety stock is 5 litres. What is the reorder level?
  options:
  - 12 litres
  - 13 litres
  - 17 litres
  - 42 litres
  correctIndex: 2
  explanation: 'Cover the wait and add the spare amount: 6 × 2 + 5 = 17.'
- prompt: Floods make your supplier's deliveries slower. What should happen to your reorder level?
  options:
  - It should rise
  - It should fall
  - It should stay the same
  - It should be set to zero
  correctIndex: 0
  explanation: You will use more stock during the longer wait.
- prompt: What is safety stock for?
  options:
  - Earning a discount for large orders
  - Covering delays and sudden demand
  - Making the shelves look full
  - Replacing the need to count
  correctIndex: 1
  explanation: It protects you when things do not follow the usual pattern.
- prompt: A bulk order saves 800, but goods costing 1,100 will probably spoil. What is the likely result?
  options:
  - A gain of 800
  - A gain of 300
  - A loss of 1,900
  - A loss of 300
  correctIndex: 3
  explanation: 'The waste is larger than the discount: 1,100 − 800 = 300.'
- prompt: Fresh cartons of milk with a later expiry date arrive. Where should they go?
  options:
  - Behind the cartons already there
  - In front of the older cartons
  - Wherever there is a space
  - On top of the older cartons
  correctIndex: 0
  explanation: The milk that expires sooner should be reached first.
