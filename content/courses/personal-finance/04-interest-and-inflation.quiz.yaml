- prompt: You save 1,000 at 20 per cent a year, compounded yearly. What do you have after two years?
  options:
  - 1,440
  - 1,400
  - 1,200
  - 1,040
  correctIndex: 0
  explanation: The second year's interest is on 1,200, so the total is 1,200 + 240 = 1,440.
- prompt: Your account pays 6 per cent and inflation is 9 per cent. What is happening?
  options:
  - The balance grows and buys more
  - The balance grows but buys less
  - The balance shrinks but buys more
  - The balance buys just the same
  correctIndex: 1
  explanation: Prices are rising faster than your money, by about 3 per cent a year.
- prompt: At 6 per cent compound interest a year, roughly how long does money take to double?
  options:
  - 6 years
  - 17 years
  - 36 years
  - 12 years
  correctIndex: 3
  explanation: The quick estimate is 72 ÷ 6 = 12.
- prompt: Which rate is the most expensive for a borrower?
  options:
  - 5 per cent a month
  - 2 per cent a week
  - 30 per cent a year
  - 12 per cent every six months
  correctIndex: 1
  explanation: Even without compounding, 2 per cent a week is 104 per cent a year.
- prompt: An account pays 4 per cent a year on your 3,000 and charges 15 a month. Roughly what is the result after a year?
  options:
  - A gain of 120
  - A gain of 105
  - A loss of 180
  - A loss of 60
  correctIndex: 3
  explanation: Interest is about 120, while the fees are 15 × 12 = 180.
