- prompt: Which statement gives the best evidence of being trustworthy?
  options:
  - I held the keys and cash box for a year
  - I am a very honest and trustworthy person
  - Everyone says that I am good
  - I believe that honesty matters
  correctIndex: 0
  explanation: It is a fact that can be checked and shows that someone relied on you.
- prompt: Which of these is a transferable skill?
  options:
  - Repairing a diesel pump
  - Cutting a dress pattern
  - Explaining things clearly
  - Laying bricks
  correctIndex: 2
  explanation: It is useful in almost any job, while the others belong to one trade.
- prompt: You worked unpaid in the family shop for three years. How should you treat this?
  options:
  - As real experience to describe
  - As a hobby of no importance
  - As something to hide
  - As a paid post with an invented wage
  correctIndex: 0
  explanation: The tasks and the skills were real, whether or not you were paid.
- prompt: Why ask someone else to look at your evidence list?
  options:
  - They can invent better examples
  - Employers require two writers
  - It saves you from giving numbers
  - They may notice strengths that you overlook
  correctIndex: 3
  explanation: People often fail to value the things that come easily to them.
- prompt: Many jobs that you want need a skill that you lack. What is the best response?
  options:
  - Claim it and hope not to be tested
  - Stop applying for any work
  - Start practising it on a real task
  - List more adjectives in its place
  correctIndex: 2
  explanation: Real practice soon gives you something true to say.
