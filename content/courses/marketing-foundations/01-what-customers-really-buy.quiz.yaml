- prompt: Which statement about a stove describes a benefit?
  options:
  - You spend less on charcoal
  - It has a thick clay lining
  - It weighs four kilograms
  - It is made in a local factory
  correctIndex: 0
  explanation: It tells the buyer what will be better in her own life.
- prompt: A bookseller starts bringing her books to the school gate. Which part of the mix has changed?
  options:
  - Price
  - Product
  - Promotion
  - Place
  correctIndex: 3
  explanation: The same goods can now be bought somewhere more convenient.
- prompt: People know your soap and like it, but cannot afford the large bar. What is most likely to help?
  options:
  - Printing more posters
  - Choosing a brighter wrapper
  - Advertising on the radio
  - Offering a smaller bar
  correctIndex: 3
  explanation: They already know about it, so the obstacle is the size of the payment.
- prompt: Why mention a feature as well as a benefit?
  options:
  - It makes the promise believable
  - It makes the message longer
  - It allows a higher tax
  - It hides the price
  correctIndex: 0
  explanation: The feature explains how the benefit is achieved.
- prompt: A customer pays 5 more at a nearby shop to avoid a long walk. What does this show?
  options:
  - Customers do not notice prices
  - Higher prices always attract buyers
  - Time and effort are part of the cost
  - The nearby goods must be better
  correctIndex: 2
  explanation: Buyers weigh everything that they give up, and money is only one part.
