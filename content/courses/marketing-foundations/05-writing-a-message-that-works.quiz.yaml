- prompt: Which is the strongest headline for a bicycle repairer?
  options:
  - Flat tyre? Ride again in 15 minutes
  - Welcome to our well known family business
  - Complete mobility solutions
  - Established many years ago
  correctIndex: 0
  explanation: It names the reader's problem and a definite benefit.
- prompt: Which is the clearest call to action?
  options:
  - Do not miss out
  - Come to stall 12 before noon on Friday
  - Remember us for all your needs
  - Find out more some time
  correctIndex: 1
  explanation: It tells the reader what to do, where and when.
- prompt: Which of these works as proof in a tailor's advertisement?
  options:
  - The words "top quality" in capitals
  - A picture copied from a magazine
  - A photo of a suit that she made
  - A larger logo
  correctIndex: 2
  explanation: Real work gives the reader evidence, while praise of yourself does not.
- prompt: How can you best test a poster before printing many?
  options:
  - Ask a friend whether it is pretty
  - Read it slowly to yourself a few more times
  - Count how many products it lists
  - Show it briefly and ask what it offers
  correctIndex: 3
  explanation: This copies the short glance that it will get in real life.
- prompt: A leaflet lists fourteen services and gets no response. What should be tried?
  options:
  - One main offer for one group
  - Smaller letters to fit more in
  - A longer history of the firm
  - Removing all the prices
  correctIndex: 0
  explanation: A single clear idea is easier to notice and remember.
