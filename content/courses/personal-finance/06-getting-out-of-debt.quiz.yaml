- prompt: All your minimum payments are covered. Where does extra money save the most interest?
  options:
  - On the debt with the largest balance
  - On the debt with the highest rate
  - On the oldest debt
  - Shared equally among them
  correctIndex: 1
  explanation: Each coin repaid there stops more interest than it would anywhere else.
- prompt: You owe 2,000 at 10 per cent a month and pay 250 at the month's end. What do you owe then?
  options:
  - 1,750
  - 2,200
  - 1,950
  - 1,800
  correctIndex: 2
  explanation: 'Interest takes most of the payment: 2,000 + 200 − 250 = 1,950.'
- prompt: Why might unpaid rent come before a loan with higher interest?
  options:
  - Rent always grows faster
  - Landlords never agree to wait
  - Not paying could cost you your home
  - It is always the smaller amount of the two
  correctIndex: 2
  explanation: The seriousness of the result matters as well as the rate.
- prompt: You finish a debt on which you paid 700 a month. What is the best use of that 700?
  options:
  - Return it to everyday spending
  - Use it to qualify for a new loan
  - Lower your other payments
  - Add it to the payment on the next debt
  correctIndex: 3
  explanation: You are used to living without it, and it makes the next debt fall faster.
- prompt: You can see that you will not manage next month's payment. What should you do?
  options:
  - Contact the lender now with an offer
  - Wait until the lender contacts you first
  - Borrow it from a loan app
  - Change your phone number
  correctIndex: 0
  explanation: Lenders have more ways to help before a payment has been missed.
