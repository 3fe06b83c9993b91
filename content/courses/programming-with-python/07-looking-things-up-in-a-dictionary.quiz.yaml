- prompt: 'If stock = {"tea": 4}, what is the dictionary after stock["tea"] = 9?'
  options:
  - '{"tea": 13}'
  - '{"tea": 4, "tea": 9}'
  - '{"tea": 9}'
  - '{"tea": 4}'
  correctIndex: 2
  explanation: Assigning to a key that already exists replaces its value.
- prompt: 'If counts = {"red": 2}, what does counts.get("blue", 0) give?'
  options:
  - '2'
  - '0'
  - None
  - A KeyError
  correctIndex: 1
  explanation: The key is missing, so get gives the default that was supplied.
- prompt: Which data suits a dictionary better than a list?
  options:
  - Rainfall readings in time order
  - People waiting in a queue
  - Phone numbers looked up by name
  - Marks to be averaged
  correctIndex: 2
  explanation: Each number has a label by which you will search for it.
- prompt: 'If prices = {"oil": 50}, what happens when a program reads prices["Oil"]?'
  options:
  - It gets the value 50
  - It gets the value 0
  - It adds a new key called Oil
  - It stops with a KeyError
  correctIndex: 3
  explanation: A capital letter makes it a different key, and that key is missing.
- prompt: A loop counts the votes ["yes", "no", "yes", "yes"] into an empty dictionary. How many keys result?
  options:
  - '2'
  - '4'
  - '3'
  - '1'
  correctIndex: 0
  explanation: There is one key for each different vote. Repeats only raise a value.
