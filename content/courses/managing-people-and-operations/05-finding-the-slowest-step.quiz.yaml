- prompt: In an hour, a laundry can wash 40 shirts, dry 30 and iron 15. How many can it finish each hour?
  options:
  - '40'
  - '30'
  - '85'
  - '15'
  correctIndex: 3
  explanation: Every shirt must pass through ironing, which is the slowest step.
- prompt: What is a common sign of a bottleneck?
  options:
  - Work piles up just before it
  - Work piles up just after it
  - Its worker is often waiting
  - It uses the newest machine
  correctIndex: 0
  explanation: Items arrive at that step faster than it can deal with them.
- prompt: You double the speed of a step that is not the bottleneck. What happens to finished output?
  options:
  - It doubles
  - It stays the same
  - It rises by half
  - It falls by half
  correctIndex: 1
  explanation: The slowest step still sets the pace for the whole process.
- prompt: A clinic's only nurse has a long queue and also files the cards. What should be tried first?
  options:
  - Register patients more quickly
  - Put more chairs in the waiting room
  - Let the receptionist do the filing
  - Build a second clinic
  correctIndex: 2
  explanation: Moving other tasks away gives the bottleneck more time at almost no cost.
- prompt: Three steps can handle 50, 20 and 35 items a day. The second is raised to 45. What is the new output?
  options:
  - '45'
  - '50'
  - '20'
  - '35'
  correctIndex: 3
  explanation: The bottleneck has moved to the third step.
