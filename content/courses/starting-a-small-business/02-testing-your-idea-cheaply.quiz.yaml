- prompt: Which question will give the most reliable information?
  options:
  - Would you come to my new salon?
  - Do you think that my idea is a good one?
  - Will you spend more next year?
  - When did you last pay for a haircut?
  correctIndex: 3
  explanation: It asks about something that really happened and does not invite a polite yes.
- prompt: Which is the strongest evidence for a new soap?
  options:
  - A stranger buys it a second time
  - A neighbour praises the smell
  - Fifty people accept a free sample
  - Your aunt buys ten bars
  correctIndex: 0
  explanation: Someone with no reason to please you has tried it and paid again.
- prompt: Why set a target before a trial begins?
  options:
  - So customers know how much to buy
  - So the trial cannot lose money
  - So hope cannot bend your judgement later
  - So competitors stay away
  correctIndex: 2
  explanation: A standard chosen in advance lets the result say no.
- prompt: You make 20 snacks at a cost of 15 each for a trial. What is the most you can lose on them?
  options:
  - '300'
  - '35'
  - '150'
  - '600'
  correctIndex: 0
  explanation: 'If none sells, you lose their whole cost: 20 × 15 = 300.'
- prompt: A first trial sells poorly. What is the best next step?
  options:
  - Buy better equipment at once
  - Change the product, price and place together
  - Make a larger amount next time
  - Ask why, change one thing and retry
  correctIndex: 3
  explanation: Changing one thing at a time shows what was holding sales back.
