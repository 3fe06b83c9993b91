- prompt: Which numbers does range(2, 6) give?
  options:
  - 2, 3, 4, 5, 6
  - 3, 4, 5, 6
  - 2, 3, 4, 5
  - 2, 4, 6
  correctIndex: 2
  explanation: A range includes its starting number and stops before its ending number.
- prompt: Where should total = 0 go when a loop adds up a list?
  options:
  - First inside the loop
  - Last inside the loop
  - Before the loop begins
  - After the loop
  correctIndex: 2
  explanation: It must run only once, before any adding is done.
- prompt: Stock starts at 10. A loop subtracts 4 while stock > 0. How many iterations run?
  options:
  - '3'
  - '2'
  - '4'
  - '10'
  correctIndex: 0
  explanation: Stock goes to 6, then 2, then below zero, and only then is the condition false.
- prompt: Which task most needs a while loop?
  options:
  - Asking until a valid answer is typed
  - Showing each name in a list
  - Adding up twelve monthly totals
  - Printing the numbers 1 to 10
  correctIndex: 0
  explanation: You cannot know beforehand how many tries the user will need.
- prompt: A count starts at 0 and rises by 1 for each value above 5 in [5, 8, 2, 9]. What is the final count?
  options:
  - '3'
  - '17'
  - '4'
  - '2'
  correctIndex: 3
  explanation: Only 8 and 9 are above 5, and each adds 1.
