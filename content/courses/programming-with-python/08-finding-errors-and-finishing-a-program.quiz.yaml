- prompt: A program sets total = 5 and then runs print(totl). Which error appears?
  options:
  - ValueError
  - NameError
  - TypeError
  - KeyError
  correctIndex: 1
  explanation: The misspelt name has never been given a value.
- prompt: Which of these raises a ValueError?
  options:
  - int("five")
  - int("5")
  - int("-5")
  - float("5.5")
  correctIndex: 0
  explanation: Python can convert digits, with or without a minus sign, but not number words.
- prompt: The first of three lines under try raises an error that the except part handles. What happens to the other two?
  options:
  - They run as usual
  - They run after the except part
  - They run twice
  - They are skipped
  correctIndex: 3
  explanation: Python leaves the try part at the moment of the error and does not go back.
- prompt: What does break do inside a loop?
  options:
  - Ends the whole program
  - Starts the loop from the top
  - Waits for the user to type
  - Ends the loop and carries on below it
  correctIndex: 3
  explanation: Only the loop ends, so the lines after it still run.
- prompt: A program gives a wrong total with no error message. What is the best first step?
  options:
  - Put all the code under try
  - Trace a small case by hand
  - Change several lines at once
  - Run it with much more data
  correctIndex: 1
  explanation: A case with a known answer shows you where the program first goes wrong.
