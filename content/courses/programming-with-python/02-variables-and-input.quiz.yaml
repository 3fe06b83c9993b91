- prompt: A program runs bags = 8, then bags = bags - 2, then bags = bags * 3. What is bags now?
  options:
  - '2'
  - '24'
  - '18'
  - '6'
  correctIndex: 2
  explanation: Each line uses the latest value, so 8 becomes 6 and then 18.
- prompt: The user types 7 in reply to input. What does the program receive?
  options:
  - The whole number 7
  - A string holding the digit 7
  - The decimal number 7.0
  - A variable named 7
  correctIndex: 1
  explanation: The reply from input is always text until you convert it.
- prompt: What does print("4" + "5") show?
  options:
  - '45'
  - '9'
  - 4 + 5
  - '20'
  correctIndex: 0
  explanation: Adding two strings joins them end to end.
- prompt: Which is a valid variable name?
  options:
  - sale total
  - sale_total
  - 2nd_sale
  - sale-total
  correctIndex: 1
  explanation: A name may contain underscores, but no spaces or minus signs, and it cannot start with a digit.
- prompt: A program runs price = 10, then total = price * 2, then price = 50. What is total?
  options:
  - '20'
  - '100'
  - '50'
  - '60'
  correctIndex: 0
  explanation: The total was calculated while the price was 10, and no later line assigns it again.
