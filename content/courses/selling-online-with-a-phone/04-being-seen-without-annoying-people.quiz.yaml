- prompt: Who should receive your weekly offers?
  options:
  - Everyone in your contacts
  - People who agreed to get them
  - All members of groups that you joined
  - Numbers from a list that you bought
  correctIndex: 1
  explanation: Messages that were asked for are read, while unwanted ones get you blocked.
- prompt: Why is a broadcast list better than a group for sending offers?
  options:
  - It reaches people who have blocked you
  - Customers' numbers stay hidden from each other
  - It needs no connection
  - Customers cannot reply
  correctIndex: 1
  explanation: Each person receives a private message and sees no other customer.
- prompt: One post had 200 views and 1 order. Another had 60 views and 5 orders. What is the sensible conclusion?
  options:
  - Make more posts like the first one
  - The two did equally well
  - Make more posts like the second
  - Neither was worth posting
  correctIndex: 2
  explanation: Orders are the aim, and views matter only when they lead to them.
- prompt: A paid post costs 600 and you keep 75 from each sale. How many extra sales cover its cost?
  options:
  - '8'
  - '6'
  - '12'
  - '45'
  correctIndex: 0
  explanation: 'Divide the cost by what each sale leaves: 600 ÷ 75 = 8.'
- prompt: A customer sends you a happy photo of herself in your dress. What should you do before posting it?
  options:
  - Ask for her permission
  - Add her phone number as proof
  - Improve the colour of the dress
  - Put your price across it
  correctIndex: 0
  explanation: She sent it to you privately, and it is her choice whether others see it.
