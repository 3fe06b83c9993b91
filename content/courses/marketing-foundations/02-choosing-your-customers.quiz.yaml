- prompt: Which is the most useful segment for a food stall?
  options:
  - People who like good food
  - Drivers who need breakfast before six
  - Everyone who lives in the town or near it
  - People born in March
  correctIndex: 1
  explanation: The group shares a particular need that tells the seller what to do.
- prompt: You could win 20 customers who each buy 3 times a month, and you keep 15 a sale. What is the segment worth monthly?
  options:
  - '300'
  - '900'
  - '60'
  - '45'
  correctIndex: 1
  explanation: 'Multiply the three figures: 20 × 3 × 15 = 900.'
- prompt: Someone outside your target market wants to buy. What should you do?
  options:
  - Send them elsewhere
  - Charge them extra
  - Serve them as usual
  - Change your target
  correctIndex: 2
  explanation: A target guides your decisions and does not forbid other sales.
- prompt: Why might a small segment be better than a large one?
  options:
  - Its members may buy often and lack good options
  - Small groups never bargain
  - It needs no promotion at all
  - Large groups cannot be reached
  correctIndex: 0
  explanation: Frequency, profit and weak competition can outweigh numbers.
- prompt: What should a customer profile be based on?
  options:
  - The owner's own likes and dislikes
  - The customer you dream of having one day
  - A rival's advertisement
  - Talking to and watching real buyers
  correctIndex: 3
  explanation: A profile helps only if it describes how people really live and choose.
